import type { Reminders, ReminderSchedule } from '../../src/services/reminders';

export class FakeReminders implements Reminders {
  isPermitted = true;
  /** What the phone would deliver. Null when nothing is scheduled. */
  pendingSchedule: ReminderSchedule | null = null;
  settingsOpenCount = 0;

  async requestPermission() {
    return this.isPermitted;
  }

  async hasPermission() {
    return this.isPermitted;
  }

  async schedule(schedule: ReminderSchedule) {
    this.pendingSchedule = schedule;
  }

  async cancel() {
    this.pendingSchedule = null;
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }
}
