import type { Language } from '../questions/language';
import type { LocalDate } from '../time/localDate';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const NEW_PER_DAY_RANGE = { min: 0, max: 50 } as const;
export const DESIRED_RETENTION_RANGE = { min: 0.8, max: 0.95 } as const;
export const DAILY_GOAL_RANGE = { min: 5, max: 200 } as const;

/** The settings that the learner chooses. A backup carries these. */
export interface Preferences {
  newPerDay: number;
  desiredRetention: number;
  /** Questions a day. It sizes exam-day practice. */
  dailyGoal: number;
  examDate: LocalDate | null;
  reminderOn: boolean;
  /** Local time as `HH:mm`. */
  reminderTime: string;
  language: Language;
  appearance: Appearance;
  disclaimerDismissed: boolean;
}

export interface Settings extends Preferences {
  installId: string;
}

export function createSettings(installId: string, language: Language): Settings {
  return {
    newPerDay: 10,
    desiredRetention: 0.9,
    dailyGoal: 20,
    examDate: null,
    reminderOn: false,
    reminderTime: '20:00',
    language,
    appearance: 'system',
    disclaimerDismissed: false,
    installId,
  };
}
