import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Callout } from '../../../../components/molecules/Callout';
import { LinkRow, RowFooter } from '../../../../components/molecules/MenuRow';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useTaskProgress } from '../../../../hooks/useTaskProgress';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../../../persistence/backup';
import { exportBackup } from '../../../../store/dataThunks';
import { reportError } from '../../../../store/errorThunks';

/**
 * Shows its progress inline, because iOS cannot present the share sheet over a modal that is still
 * opening. It shows no success message: the share sheet does not report a saved file.
 */
export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { percent, runTask } = useTaskProgress();
  const [phase, setPhase] = useState<'idle' | 'exporting' | 'tooLarge' | 'failed'>('idle');
  const isExporting = phase === 'exporting';

  async function startExport(): Promise<void> {
    setPhase('exporting');
    try {
      await runTask(onProgress => dispatch(exportBackup(onProgress)));
      setPhase('idle');
    } catch (error) {
      setPhase(error instanceof BackupError ? 'tooLarge' : 'failed');
      dispatch(reportError('export', error));
    }
  }

  return (
    <>
      <LinkRow
        icon={Share}
        title={t('backup.export.title')}
        detail={t(isExporting ? 'backup.export.running' : 'backup.export.detail')}
        disabled={isExporting}
        onPress={startExport}
      />
      {isExporting && (
        <RowFooter>
          <ProgressBar percent={percent} aria-label={t('backup.export.running')} />
        </RowFooter>
      )}
      {phase !== 'idle' && !isExporting && (
        <RowFooter>
          <Callout
            tone="danger"
            message={t(`backup.export.${phase}`, { megabytes: MAX_BACKUP_MEGABYTES })}
          />
        </RowFooter>
      )}
    </>
  );
}
