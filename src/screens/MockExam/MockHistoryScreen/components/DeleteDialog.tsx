import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../../components/organisms/Dialog';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useFormatDate } from '../../../../i18n';
import { mockAttemptDeleted } from '../../../../store/historySlice';
import type { MockHistoryEntry } from '../../../../store/mockSelectors';

interface DeleteDialogProps {
  entry: MockHistoryEntry;
  onClose: () => void;
}

export function DeleteDialog({ entry, onClose }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useFormatDate()(entry.submittedAt, 'dateAndTime');
  const deleteAttempt = (): void => {
    dispatch(mockAttemptDeleted({ attemptId: entry.id }));
    onClose();
  };
  return (
    <Dialog
      title={t('mock.history.deleteTitle')}
      message={t('mock.history.deleteMessage', { date, percent: entry.percent })}
      actions={[
        { label: t('mock.history.delete'), variant: 'danger', onPress: deleteAttempt },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
      onDismiss={onClose}
    />
  );
}
