import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PictureOrigin } from '@/domain/photos/picture';
import type { FoundPicture, Picking, Pictures } from './Pictures';
import { takeTemporaryFile } from './temporaryFile';

const JPEG_QUALITY = 0.85;

const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

/** EXIF writes `2026:03:29 18:05:00` by the camera's clock. Browsers give only the file's date. */
function takenAt(asset: ImagePicker.ImagePickerAsset): number | null {
  const written = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(asset.exif?.DateTimeOriginal);
  if (!written) return asset.file?.lastModified ?? null;
  const [, year, month, day, time] = written;
  return Date.parse(`${year}-${month}-${day}T${time}`) || null;
}

function found(result: ImagePicker.ImagePickerResult, origin: PictureOrigin): FoundPicture[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    takenAt: takenAt(asset),
    origin,
  }));
}

async function pick(
  origin: PictureOrigin,
  launch: () => Promise<ImagePicker.ImagePickerResult | 'denied'>,
): Promise<Picking> {
  try {
    const result = await launch();
    if (result === 'denied') return { kind: 'denied' };
    return { kind: 'picked', pictures: found(result, origin) };
  } catch (error) {
    const refused = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    return { kind: refused ? 'denied' : 'failed' };
  }
}

export const pictures: Pictures = {
  // The system's picker hands over only what is chosen, so it needs no permission.
  fromGallery: (count) =>
    pick('gallery', () =>
      ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: count === 'many',
      }),
    ),

  fromCamera: () =>
    pick('camera', async () => {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted ? ImagePicker.launchCameraAsync(options) : 'denied';
    }),

  interruptible: Platform.OS === 'android',

  async interrupted() {
    const result = await ImagePicker.getPendingResultAsync();
    // The result does not say which picker was open. It is the camera that needs the memory.
    return result && 'assets' in result ? found(result, 'camera') : [];
  },

  async scale(uri, longSide) {
    // Bounds given at loading keep a 50-megapixel photo from ever being decoded whole.
    const context = ImageManipulator.manipulate(uri, { maxWidth: longSide, maxHeight: longSide });
    try {
      const image = await context.renderAsync();
      const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
      const bytes = await takeTemporaryFile(saved.uri);
      return { bytes, width: saved.width, height: saved.height };
    } finally {
      context.release();
    }
  },
};
