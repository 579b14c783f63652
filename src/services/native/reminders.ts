import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { Reminders, ReminderSchedule } from '../reminders';
import { createSerialQueue } from '../serialQueue';

const CHANNEL_ID = 'study-reminders';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON = 'ic_notification';
/** The brand lime, darkened to stay visible in a light notification shade. */
const SMALL_ICON_COLOR = '#5C8215';

/** An update takes many native calls, and overlapping updates would interleave them. */
const enqueueUpdate = createSerialQueue();

export const reminders: Reminders = {
  async requestPermission() {
    return canShowReminders(await notifee.requestPermission({ badge: false, carPlay: false }));
  },

  async hasPermission() {
    return canShowReminders(await notifee.getNotificationSettings());
  },

  schedule: schedule => enqueueUpdate(() => replaceTriggers(schedule)),

  cancel: () => enqueueUpdate(() => cancelTriggersExcept([])),

  // notifee's own method does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
};

/**
 * notifee requires a background handler to be registered when the bundle loads. A reminder only
 * opens the app, so the handler has no work to do.
 */
export function registerReminderBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}

async function canShowReminders({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function replaceTriggers(schedule: ReminderSchedule): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: schedule.channelName, sound: 'default' });
  await cancelTriggersExcept(schedule.timestamps.map(getTriggerId));
  for (const timestamp of schedule.timestamps) {
    // notifee throws on a timestamp that has passed since the schedule was computed.
    if (timestamp > Date.now()) {
      await createTrigger(timestamp, schedule);
    }
  }
}

/**
 * On Android, notifee resolves a cancellation before it deletes the stored triggers, so cancelling
 * all of them could also delete the ones created next. Creating a trigger replaces one with its id.
 */
async function cancelTriggersExcept(retainedIds: string[]): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const staleIds = pendingIds.filter(id => !retainedIds.includes(id));
  if (staleIds.length > 0) {
    await notifee.cancelTriggerNotifications(staleIds);
  }
}

async function createTrigger(timestamp: number, { title, body }: ReminderSchedule): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: getTriggerId(timestamp),
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        color: SMALL_ICON_COLOR,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function getTriggerId(timestamp: number): string {
  return `reminder-${timestamp}`;
}
