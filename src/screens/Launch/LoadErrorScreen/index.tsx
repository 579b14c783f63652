import type { ReactElement } from 'react';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLoadStatus } from '../../../store/selectors';
import { DamagedRecordsPage } from './components/DamagedRecordsPage';
import { FailedLoadPage } from './components/FailedLoadPage';

export function LoadErrorScreen(): ReactElement {
  const status = useAppSelector(selectLoadStatus);
  return status.phase === 'failed' ? (
    <FailedLoadPage problem={status.problem} isProgressIntact={status.isProgressIntact} />
  ) : (
    <DamagedRecordsPage />
  );
}
