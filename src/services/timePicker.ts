import type { ComponentType } from 'react';

import type { Language } from '../domain/questions/language';

export interface TimePickerProps {
  /** Local time as `HH:mm`. */
  time: string;
  language: Language;
  /** Called with the chosen local time as `HH:mm`. */
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
