import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';
import { feel } from '.';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
}));

test('the alarm runs the motor, and a device without haptics does not fail', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  feel('alarm');
  feel('thud');
  await Promise.resolve();
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
});
