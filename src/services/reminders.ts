export interface ReminderSchedule {
  /** Future delivery times in epoch milliseconds, ascending. */
  timestamps: number[];
  title: string;
  body: string;
  /** The name under which Android lists the notification channel. */
  channelName: string;
}

export interface Reminders {
  /** Shows the system prompt if it is still available. Resolves to whether reminders can be shown. */
  requestPermission(): Promise<boolean>;
  /** Resolves to whether reminders can be shown, without prompting. */
  hasPermission(): Promise<boolean>;
  /** Replaces every pending reminder with those of `schedule`. */
  schedule(schedule: ReminderSchedule): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
