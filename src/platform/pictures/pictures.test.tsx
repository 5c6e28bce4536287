import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pictures } from '.';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const chosen = (...assets) => ({ canceled: false, assets });

beforeEach(() => jest.resetAllMocks());

test('the gallery gives each picture with the time that its camera wrote, if any', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    chosen(
      { uri: 'file:///a.heic', exif: { DateTimeOriginal: '2026:03:29 18:05:00' } },
      { uri: 'file:///b.jpg', exif: { DateTimeOriginal: '0000:00:00 00:00:00' } },
      { uri: 'file:///c.png', exif: null },
    ),
  );
  expect((await pictures.fromGallery('many')).pictures).toEqual([
    { uri: 'file:///a.heic', origin: 'gallery', takenAt: new Date(2026, 2, 29, 18, 5).getTime() },
    { uri: 'file:///b.jpg', origin: 'gallery', takenAt: null },
    { uri: 'file:///c.png', origin: 'gallery', takenAt: null },
  ]);
});

test('closing the picker picks nothing', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pictures.fromGallery('one')).toEqual({ kind: 'picked', pictures: [] });
});

test('a denied camera stays shut, and a missing one is a failure', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pictures.fromCamera()).toEqual({ kind: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));
  expect(await pictures.fromCamera()).toEqual({ kind: 'failed' });

  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pictures.fromCamera()).toEqual({ kind: 'denied' });
});

test('a photo taken while Android had closed the app is recovered', async () => {
  ImagePicker.getPendingResultAsync
    .mockResolvedValueOnce(chosen({ uri: 'file:///a.jpg' }))
    .mockResolvedValueOnce({ code: 'E', message: 'Failed' })
    .mockResolvedValueOnce(null);
  expect(await pictures.interrupted()).toMatchObject([{ uri: 'file:///a.jpg', origin: 'camera' }]);
  expect(await pictures.interrupted()).toEqual([]);
  expect(await pictures.interrupted()).toEqual([]);
});

test('scaling decodes within bounds and leaves no bitmap or temporary file behind', async () => {
  const saved = new File(Paths.cache, 'scaled.jpg');
  await saved.write(Uint8Array.of(255, 216));
  const image = {
    saveAsync: async () => ({ uri: saved.uri, width: 400, height: 300 }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  const { bytes, ...size } = await pictures.scale('file:///a.heic', 400);

  expect([[...bytes], size]).toEqual([[255, 216], { width: 400, height: 300 }]);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///a.heic', {
    maxWidth: 400,
    maxHeight: 400,
  });
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
  expect(saved.exists).toBe(false);
});
