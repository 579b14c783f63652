import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { TapGuard } from '../../../../components/atoms/TapGuard';
import { useShowToast } from '../../../../components/organisms/Toast';
import type { MockResult } from '../../../../domain/mockExam/mockResult';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useServices } from '../../../../hooks/useServices';
import { useFormatDate } from '../../../../i18n';
import { splitDuration } from '../../../../i18n/formatDuration';
import { reportError } from '../../../../store/errorThunks';
import { useAreaName } from '../hooks/useAreaName';
import { formatFraction, formatPointGap } from '../resultText';

export function ShareButton({ result }: { result: MockResult }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const formatDate = useFormatDate();
  const getAreaName = useAreaName();
  const showToast = useShowToast();
  const [pressCount, setPressCount] = useState(0);

  const shareSummary = (): void => {
    setPressCount(pressCount + 1);
    const lines = [
      t('mock.share.heading', { date: formatDate(result.submittedAt, 'date') }),
      t('mock.scoreSummary', { ...result.score }),
      formatPointGap(result.score, t),
      t('mock.result.timeUsed', splitDuration(result.usedSec)),
      '',
      ...result.areaScores.map(
        ({ area, score }) => `${getAreaName(area)}: ${formatFraction(score)}`,
      ),
      '',
      t('mock.share.footer'),
    ];
    sharing.shareText(lines.join('\n')).catch((error: unknown) => {
      dispatch(reportError('shareMockResult', error));
      showToast({ message: t('mock.share.failed') });
    });
  };

  return (
    <TapGuard contentKey={String(pressCount)}>
      <IconButton
        icon={Share}
        color="onNavy"
        aria-label={t('mock.share.label')}
        onPress={shareSummary}
      />
    </TapGuard>
  );
}
