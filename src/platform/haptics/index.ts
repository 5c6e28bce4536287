import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Android reads waits and buzzes in turn. iOS reads only the waits between its fixed buzzes. */
const ALARM = Platform.OS === 'ios' ? [0, 600, 600] : [0, 400, 200, 400, 200, 400];

const sensations = {
  tick: selectionAsync,
  thud: () => impactAsync(ImpactFeedbackStyle.Heavy),
  fanfare: () => notificationAsync(NotificationFeedbackType.Success),
  /** The motor itself, since a haptic tap goes unnoticed on a table. */
  alarm: async () => Vibration.vibrate(ALARM),
};

/** A device with no motor simply stays still. */
export function feel(sensation: keyof typeof sensations): void {
  sensations[sensation]().catch(() => undefined);
}
