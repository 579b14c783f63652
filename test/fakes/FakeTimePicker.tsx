import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker';

/** Typing `HH:mm` into the field confirms that time. */
export function FakeTimePicker({ time, onConfirm }: TimePickerProps) {
  return <TextInput aria-label="Time picker" defaultValue={time} onChangeText={onConfirm} />;
}
