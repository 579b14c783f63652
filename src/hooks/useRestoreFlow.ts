import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/organisms/Toast';
import { getI18n } from '../i18n';
import { type Backup, BackupError, MAX_BACKUP_MEGABYTES, readBackup } from '../persistence/backup';
import type { PickedFile } from '../services/files';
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
  pickBackup(): void;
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

  function refuseFile(error: unknown): RestoreStep {
    const problem = error instanceof BackupError ? error.problem : 'unreadable';
    // The detail of a `BackupError` can quote the file, which may be any private document.
    dispatch(reportError('readBackup', error instanceof BackupError ? problem : error));
    const cause = t(`backup.refusal.causes.${problem}`, { megabytes: MAX_BACKUP_MEGABYTES });
    return { phase: 'refused', cause };
  }

  async function validateFile(file: PickedFile): Promise<void> {
    const validatingStep: RestoreStep = { phase: 'validating' };
    setStep(validatingStep);
    const nextStep = await runTask(onProgress => readBackup(file, onProgress)).then(
      (backup): RestoreStep => ({ phase: 'confirming', backup }),
      refuseFile,
    );
    // A cloud file can take long to read, and the learner may have cancelled in the meantime.
    setStep(currentStep => (currentStep === validatingStep ? nextStep : currentStep));
  }

  function pickBackup(): void {
    if (step.phase !== 'picking') {
      setStep({ phase: 'picking' });
      filePicker.pickFile().then(
        file => (file === null ? dismiss() : validateFile(file)),
        (error: unknown) => setStep(refuseFile(error)),
      );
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
