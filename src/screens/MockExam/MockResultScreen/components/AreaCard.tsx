import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { PassLineRow } from '../../../../components/molecules/PassLineRow';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { AreaScore } from '../../../../domain/mockExam/mockResult';
import { toPercent } from '../../../../domain/statistics/accuracy';
import { useAreaName } from '../hooks/useAreaName';
import { formatFraction } from '../resultText';

function AreaRow({ area, score }: AreaScore): ReactElement {
  const { t } = useTranslation();
  const name = useAreaName()(area);
  return (
    <PassLineRow
      name={name}
      percent={toPercent(score.correctCount, score.questionCount)}
      detail={formatFraction(score)}
      aria-label={`${name}: ${t('mock.correctOfTotal', { ...score })}`}
    />
  );
}

export function AreaCard({ areaScores }: { areaScores: AreaScore[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader
        title={t('mock.result.byArea')}
        detail={t('mock.passLine', { passLine: PASS_LINE_PERCENT })}
      />
      {areaScores.map(areaScore => (
        <AreaRow key={areaScore.area?.id ?? ''} {...areaScore} />
      ))}
    </Card>
  );
}
