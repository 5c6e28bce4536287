import { Platform } from 'react-native';
import { photoLibrary } from '@/testing/photoLibrary';
import { openDeviceImages } from '.';

const android = Platform.OS === 'android';
const images = openDeviceImages();
const image = (id, creationTime, more) => ({
  id,
  mediaType: 'image',
  filename: 'IMG_1.jpg',
  creationTime,
  modificationTime: creationTime,
  ...more,
});
const screenshot = android ? { filename: 'Screenshot_1.png' } : { mediaSubtypes: ['screenshot'] };

test('the images of a session come screenshots first, with the undated ones of Android', async () => {
  photoLibrary.assets = [
    image('before', 999),
    image('photo', 1000),
    image('late shot', 2000, screenshot),
    image('undated shot', null, { ...screenshot, modificationTime: 1500 }),
    image('old photo, edited', 10, { modificationTime: 1500 }),
    image('video', 1500, { mediaType: 'video' }),
    image('after', 2001),
  ];
  expect(await images.takenBetween(1000, 2000)).toEqual([
    ...(android ? [{ uri: 'undated shot', takenAt: 1500, isScreenshot: true }] : []),
    { uri: 'late shot', takenAt: 2000, isScreenshot: true },
    { uri: 'photo', takenAt: 1000, isScreenshot: false },
  ]);
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'all'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('%j is %s', async (permission, access) => {
  photoLibrary.permission = permission;
  expect(await images.access()).toBe(access);
});
