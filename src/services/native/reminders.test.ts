import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { registerReminderBackgroundHandler, reminders } from './reminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const pendingIds = new Set<string>();

function buildSchedule(timestamps: number[]) {
  return { timestamps, title: '今日の5問', body: '3分で終わります', channelName: 'リマインダー' };
}

function buildSettings(authorizationStatus: AuthorizationStatus) {
  return { authorizationStatus } as NotificationSettings;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 1000 });
  pendingIds.clear();
  mockNotifee.getTriggerNotificationIds.mockImplementation(async () => [...pendingIds]);
  mockNotifee.cancelTriggerNotifications.mockImplementation(async (ids = [...pendingIds]) =>
    ids.forEach(id => pendingIds.delete(id)),
  );
  mockNotifee.createTriggerNotification.mockImplementation(async ({ id }) => {
    pendingIds.add(id!);
    return id!;
  });
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ] as const)('maps %s to %s', async (statusName, expected) => {
    const settings = buildSettings(AuthorizationStatus[statusName]);
    mockNotifee.requestPermission.mockResolvedValueOnce(settings);
    mockNotifee.getNotificationSettings.mockResolvedValueOnce(settings);

    expect(await reminders.requestPermission()).toBe(expected);
    expect(await reminders.hasPermission()).toBe(expected);
  });

  it('counts a blocked Android channel as no permission', async () => {
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.hasPermission()).toBe(false);
  });

  it('does not prompt when it checks the permission', async () => {
    await reminders.hasPermission();

    expect(mockNotifee.requestPermission).not.toHaveBeenCalled();
  });
});

describe('schedule', () => {
  it('creates a one-shot inexact trigger that opens the app', async () => {
    await reminders.schedule(buildSchedule([2000]));

    expect(mockNotifee.createTriggerNotification.mock.calls).toEqual([
      [
        {
          id: 'reminder-2000',
          title: '今日の5問',
          body: '3分で終わります',
          android: {
            channelId: 'study-reminders',
            smallIcon: 'ic_notification',
            color: '#5C8215',
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: 2000,
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      ],
    ]);
  });

  it('creates the named channel before the first trigger', async () => {
    await reminders.schedule(buildSchedule([2000]));

    expect(mockNotifee.createChannel).toHaveBeenCalledWith({
      id: 'study-reminders',
      name: 'リマインダー',
      sound: 'default',
    });
    expect(mockNotifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      mockNotifee.createTriggerNotification.mock.invocationCallOrder[0]!,
    );
  });

  it('replaces the previous schedule', async () => {
    await reminders.schedule(buildSchedule([2000, 3000]));
    await reminders.schedule(buildSchedule([3000, 4000]));

    expect([...pendingIds]).toEqual(['reminder-3000', 'reminder-4000']);
  });

  it('never cancels a trigger that it is about to create', async () => {
    await reminders.schedule(buildSchedule([2000, 3000]));
    await reminders.schedule(buildSchedule([3000, 4000]));

    expect(mockNotifee.cancelTriggerNotifications.mock.calls).toEqual([[['reminder-2000']]]);
  });

  it('skips a timestamp that is no longer in the future', async () => {
    await reminders.schedule(buildSchedule([1000, 2000]));

    expect([...pendingIds]).toEqual(['reminder-2000']);
  });

  it('leaves nothing pending when cancel overlaps an unfinished schedule', async () => {
    await Promise.all([reminders.schedule(buildSchedule([2000, 3000])), reminders.cancel()]);

    expect([...pendingIds]).toEqual([]);
  });

  it('reports a failed update and still runs the next one', async () => {
    mockNotifee.createChannel.mockRejectedValueOnce(new Error('No context'));

    await expect(reminders.schedule(buildSchedule([2000]))).rejects.toThrow('No context');
    await reminders.schedule(buildSchedule([3000]));

    expect([...pendingIds]).toEqual(['reminder-3000']);
  });
});

describe('system settings', () => {
  it('opens the settings of the app on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await reminders.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await reminders.openSystemSettings();

    expect(mockNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

it('registers a background event handler', () => {
  registerReminderBackgroundHandler();

  expect(mockNotifee.onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});
