import compact from 'lodash/compact';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { InfoRow } from '../../../../components/molecules/MenuRow';
import { LOG_CHUNK_SIZE } from '../../../../domain/progress/archive';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useFormatDate } from '../../../../i18n';
import type { RecordSet } from '../../../../persistence/integrityCheck';
import { selectMockHistory } from '../../../../store/mockSelectors';

const MAX_MOCK_ROW_COUNT = 3;

export function DamagedRecordList({ records }: { records: RecordSet }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const mocks = useAppSelector(selectMockHistory).filter(({ id }) =>
    records.mockAttemptIds.includes(id),
  );
  const logCount = records.logChunkIndexes.length * LOG_CHUNK_SIZE;
  const rows = compact([
    logCount > 0 && {
      icon: ListChecks,
      title: t('recovery.records.logs', { count: logCount }),
      detail: t('recovery.records.logsDetail'),
    },
    ...mocks.slice(0, MAX_MOCK_ROW_COUNT).map(({ submittedAt, percent }) => ({
      icon: Timer,
      title: t('recovery.records.mock', { date: formatDate(submittedAt, 'date') }),
      detail: t('recovery.records.mockDetail', { percent }),
    })),
    mocks.length > MAX_MOCK_ROW_COUNT && {
      icon: Timer,
      title: t('recovery.records.moreMocks', { count: mocks.length - MAX_MOCK_ROW_COUNT }),
    },
    records.includesErrorReports && {
      icon: FileText,
      title: t('recovery.records.errorReports'),
      detail: t('recovery.records.errorReportsDetail'),
    },
  ]);
  return (
    <MenuGroup title={t('recovery.records.listTitle')}>
      {rows.map((row, index) => (
        <InfoRow key={index} {...row} />
      ))}
    </MenuGroup>
  );
}
