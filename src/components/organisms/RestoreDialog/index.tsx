import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreFlow } from '../../../hooks/useRestoreFlow';
import { useFormatDate } from '../../../i18n';
import { ProgressBar } from '../../atoms/ProgressBar';
import { Callout } from '../../molecules/Callout';
import { Dialog, type DialogAction } from '../Dialog';
import { BackupComparison } from './BackupComparison';

/**
 * Every phase returns a `Dialog` at the same position, so one native modal stays open throughout:
 * iOS cannot present a modal while another one is closing.
 */
export function RestoreDialog({ flow }: { flow: RestoreFlow }): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { step, percent, writeBackup, dismiss } = flow;
  const dialogProps = { contentKey: step.phase, onDismiss: dismiss };
  const closeAction: DialogAction = { label: t('common.close'), variant: 'text', onPress: dismiss };
  const cancelAction: DialogAction = { ...closeAction, label: t('common.cancel') };

  switch (step.phase) {
    case 'idle':
    case 'picking':
      return null;
    case 'validating':
    case 'writing': {
      const title = t(`backup.restore.${step.phase}`);
      const isCancellable = step.phase === 'validating';
      return (
        <Dialog
          {...dialogProps}
          title={title}
          message={t('backup.restore.keepOpen')}
          actions={isCancellable ? [cancelAction] : []}
          onDismiss={isCancellable ? dismiss : noop}
        >
          <ProgressBar key={step.phase} percent={percent} aria-label={title} />
        </Dialog>
      );
    }
    case 'confirming':
      return (
        <Dialog
          {...dialogProps}
          title={t('backup.restore.question')}
          message={t('backup.restore.consequence', {
            date: formatDate(step.backup.exportedAt, 'dateAndTime'),
          })}
          actions={[
            {
              label: t('backup.restore.confirm'),
              variant: 'danger',
              onPress: () => writeBackup(step.backup),
            },
            cancelAction,
          ]}
        >
          <BackupComparison backupProgress={step.backup.progress} />
        </Dialog>
      );
    case 'refused':
      return (
        <Dialog
          {...dialogProps}
          title={t('backup.refusal.title')}
          message={t('backup.nothingChanged')}
          actions={[{ ...closeAction, variant: 'filled' }]}
        >
          <Callout tone="warning" message={step.cause} />
        </Dialog>
      );
    case 'writeFailed':
      return (
        <Dialog
          {...dialogProps}
          title={t('backup.restore.failedTitle')}
          message={t('backup.nothingChanged')}
          actions={[
            { label: t('common.retry'), onPress: () => writeBackup(step.backup) },
            closeAction,
          ]}
        >
          <Callout tone="danger" message={t('backup.restore.failedCause')} />
        </Dialog>
      );
  }
}
