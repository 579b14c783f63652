import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/organisms/Toast';
import { getI18n } from '../i18n';
import { type Backup, BackupError, MAX_BACKUP_MEGABYTES, readBackup } from '../persistence/backup';
import { restoreBackup } from '../store/dataThunks';
import { reportError } from '../store/errorThunks';
import { enableReminder } from '../store/reminderThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';
import { useTaskProgress } from './useTaskProgress';

type RestoreStep =
  | { phase: 'idle' | 'picking' | 'validating' | 'writing' }
  | { phase: 'confirming' | 'writeFailed'; backup: Backup }
  | { phase: 'refused'; cause: string };

export interface RestoreFlow {
  step: RestoreStep;
  /** The progress of the `validating` and `writing` phases. */
  percent: number;
  pickBackup(): Promise<void>;
  writeBackup(backup: Backup): Promise<void>;
  dismiss(): void;
}

/** The steps from picking a backup file to replacing the data. `RestoreDialog` shows them. */
export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { filePicker } = useServices();
  const { percent, runTask } = useTaskProgress();
  const [step, setStep] = useState<RestoreStep>({ phase: 'idle' });
  const dismiss = (): void => setStep({ phase: 'idle' });

  async function pickBackup(): Promise<void> {
    if (step.phase === 'picking') {
      return;
    }
    setStep({ phase: 'picking' });
    try {
      const file = await filePicker.pickFile();
      if (file === null) {
        dismiss();
        return;
      }
      setStep({ phase: 'validating' });
      const backup = await runTask(onProgress => readBackup(file, onProgress));
      setStep({ phase: 'confirming', backup });
    } catch (error) {
      const problem = error instanceof BackupError ? error.problem : 'unreadable';
      const cause = t(`backup.refusal.causes.${problem}`, { megabytes: MAX_BACKUP_MEGABYTES });
      setStep({ phase: 'refused', cause });
      // The detail of a `BackupError` can quote the file, which may be any private document.
      dispatch(reportError('readBackup', error instanceof BackupError ? problem : error));
    }
  }

  async function writeBackup(backup: Backup): Promise<void> {
    setStep({ phase: 'writing' });
    try {
      await runTask(onProgress => dispatch(restoreBackup(backup, onProgress)));
    } catch (error) {
      setStep({ phase: 'writeFailed', backup });
      dispatch(reportError('restore', error));
      return;
    }
    dismiss();
    const { language, reminderOn } = backup.preferences;
    // `t` still has the language from before the restore.
    showToast({ icon: CircleCheck, message: getI18n(language).t('backup.restore.succeeded') });
    if (reminderOn) {
      // A new phone has not been asked for permission yet.
      await dispatch(enableReminder());
    }
  }

  return { step, percent, pickBackup, writeBackup, dismiss };
}
