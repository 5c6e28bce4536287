import { Platform, TurboModuleRegistry } from 'react-native';
import { openNotifications } from '.';

// Only the native side is stood in for, so the library's own validation runs on every call.
const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  getTriggerNotificationIds: jest.fn(),
  getNotificationSettings: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('Notifee') ? native : getEnforcing(name)));
beforeEach(jest.clearAllMocks);

const android = Platform.OS === 'android';
const notice = { title: '<b>3 & Dice', body: 'Playing', channelName: 'Timer' };
const notifications = openNotifications();

test('the timer is ongoing on Android, with a live clock only while it runs, and absent on iOS', async () => {
  const countsFrom = Date.now() - 60_000;
  await notifications.showTimer({ ...notice, countsFrom });
  await notifications.showTimer({ ...notice, countsFrom: null });
  const shown = native.displayNotification.mock.calls.map(([notification]) => notification);
  const running = {
    id: 'timer',
    title: '&lt;b>3 &amp; Dice',
    android: { channelId: 'timer', ongoing: true, showChronometer: true, timestamp: countsFrom },
  };
  const paused = { id: 'timer', android: { ongoing: true, showChronometer: false } };
  expect(shown).toMatchObject(android ? [running, paused] : []);
});

test('the break is scheduled with the system, and cancelled by the same id', async () => {
  const at = Date.now() + 90 * 60_000;
  await notifications.scheduleBreak(notice, at);
  const [[notification, trigger]] = native.createTriggerNotification.mock.calls;
  expect(trigger.timestamp).toBe(at);
  expect(notification.title).toBe(android ? '&lt;b>3 &amp; Dice' : notice.title);

  native.getTriggerNotificationIds.mockResolvedValueOnce([notification.id]).mockResolvedValue([]);
  expect(await notifications.isBreakWaiting()).toBe(true);
  expect(await notifications.isBreakWaiting()).toBe(false);

  await notifications.cancelBreak();
  const cancel = android ? native.cancelAllNotificationsWithIds : native.cancelNotification;
  expect(cancel.mock.calls[0].flat()[0]).toBe(notification.id);
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorization status %i is allowed: %s', async (authorizationStatus, allowed) => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await notifications.isAllowed()).toBe(allowed);
});
