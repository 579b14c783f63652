import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '../../../../components/molecules/StatRow';
import { Dialog } from '../../../../components/organisms/Dialog';
import { countMockItems, type MockItem } from '../../../../domain/mockExam/mockAttempt';

interface SubmitDialogProps {
  items: MockItem[];
  onConfirm: () => void;
  onDismiss: () => void;
}

export function SubmitDialog({ items, onConfirm, onDismiss }: SubmitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { blankCount, flaggedCount } = countMockItems(items);
  return (
    <Dialog
      title={t('mock.submitDialog.title')}
      message={t(blankCount > 0 ? 'mock.submitDialog.blankMessage' : 'mock.submitDialog.message')}
      actions={[
        { label: t('mock.submitDialog.confirm'), variant: 'accent', onPress: onConfirm },
        { label: t('mock.exam.backToExam'), variant: 'text', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      <StatRow
        stats={[
          { label: t('mock.states.blank'), value: String(blankCount) },
          { label: t('mock.states.flagged'), value: String(flaggedCount) },
        ]}
      />
    </Dialog>
  );
}
