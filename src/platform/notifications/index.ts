import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { palette } from '@/art/palette';
import type { Notice, Notifications } from './Notifications';

const TIMER = 'timer';
const BREAK = 'break';
/** The drawable that app.config.ts has prebuild make. */
const SMALL_ICON = 'notification_icon';

/** Each notification has a channel of its own id, so that Android can silence one of the two. */
async function compose(
  id: string,
  { title, body, channelName }: Notice,
  importance: AndroidImportance,
): Promise<Notification> {
  // A channel that names no sound is silent.
  const sound = id === BREAK && { sound: 'default' };
  await notifee.createChannel({ id, name: channelName, importance, ...sound });
  const android = { channelId: id, smallIcon: SMALL_ICON, color: palette.c };
  return { id, title: asPlainText(title), body: asPlainText(body), android };
}

/** Android reads a notification's text as HTML, and a game may be called "<3 & Dice". */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function openNotifications(): Notifications | null {
  // A tap only opens the app, but the library warns of every event that has no handler.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    async isAllowed() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async askPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    async showTimer(notice) {
      if (Platform.OS !== 'android') return;
      if (!notice) return notifee.cancelNotification(TIMER);
      const notification = await compose(TIMER, notice, AndroidImportance.LOW);
      const clock =
        notice.countsFrom === null ? {} : { showChronometer: true, timestamp: notice.countsFrom };
      await notifee.displayNotification({
        ...notification,
        android: { ...notification.android, ...clock, ongoing: true, autoCancel: false },
      });
    },
    async scheduleBreak(notice, at) {
      const notification = await compose(BREAK, notice, AndroidImportance.HIGH);
      await notifee.createTriggerNotification(
        { ...notification, ios: { sound: 'default' } },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // Without leave for exact alarms the library falls back to an inexact one.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    isBreakWaiting: async () => (await notifee.getTriggerNotificationIds()).includes(BREAK),
    cancelBreak: () => notifee.cancelNotification(BREAK),
  };
}
