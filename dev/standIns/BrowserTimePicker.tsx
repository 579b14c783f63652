import { type ReactElement, useState } from 'react';

import { Dialog } from '../../src/components/organisms/Dialog';
import type { TimePickerProps } from '../../src/services/timePicker';

export function BrowserTimePicker({
  time,
  labels,
  appearance,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [draftTime, setDraftTime] = useState(time);
  const inputStyle = {
    padding: 12,
    border: `1px solid ${appearance.borderColor}`,
    borderRadius: 12,
    background: 'none',
    color: appearance.textColor,
    colorScheme: appearance.colorScheme,
    font: `24px ${appearance.fontFamily}`,
  };
  return (
    <Dialog
      title={labels.title}
      onDismiss={onCancel}
      actions={[
        { label: labels.confirm, disabled: draftTime === '', onPress: () => onConfirm(draftTime) },
        { label: labels.cancel, variant: 'text', onPress: onCancel },
      ]}
    >
      <input
        type="time"
        aria-label={labels.title}
        value={draftTime}
        onChange={event => setDraftTime(event.target.value)}
        style={inputStyle}
      />
    </Dialog>
  );
}
