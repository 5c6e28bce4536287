import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { followZoneChanges } from '.';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the app starts again on a return in another zone, and only then', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  followZoneChanges();
  const [, become] = listen.mock.lastCall;
  become('active');
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  become('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  become('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
