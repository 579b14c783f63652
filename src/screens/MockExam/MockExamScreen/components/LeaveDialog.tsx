import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../../components/organisms/Dialog';

interface LeaveDialogProps {
  onContinueLater: () => void;
  onDiscard: () => void;
  onDismiss: () => void;
}

export function LeaveDialog({
  onContinueLater,
  onDiscard,
  onDismiss,
}: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('mock.leaveDialog.title')}
      message={t('mock.leaveDialog.message')}
      actions={[
        { label: t('mock.leaveDialog.continueLater'), onPress: onContinueLater },
        { label: t('mock.exam.backToExam'), variant: 'tinted', onPress: onDismiss },
        { label: t('mock.leaveDialog.discard'), variant: 'dangerText', onPress: onDiscard },
      ]}
      onDismiss={onDismiss}
    />
  );
}
