import type { ComponentType } from 'react';

import type { Language } from '../domain/questions/language';

export interface TimePickerLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** The app's theme, which can differ from the system's. The Android dialog follows the system. */
export interface TimePickerAppearance {
  colorScheme: 'light' | 'dark';
  /** A bold face that covers `TimePickerLabels`. */
  fontFamily: string;
  surfaceColor: string;
  borderColor: string;
  textColor: string;
  accentColor: string;
  onAccentColor: string;
}

export interface TimePickerProps {
  /** Local time as `HH:mm`. */
  time: string;
  language: Language;
  labels: TimePickerLabels;
  appearance: TimePickerAppearance;
  /** Called with the chosen local time as `HH:mm`. */
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
