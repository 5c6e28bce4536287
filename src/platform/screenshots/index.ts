import {
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { DeviceImage, DeviceImages } from './DeviceImages';

/** Android marks a screenshot only by its file name. */
const SCREENSHOT_NAME = /screen[ _-]?(shot|cap)|скриншот|снимок экрана/i;

function imagesBy(field: AssetField, from: number, to: number): Promise<AssetMetadata[]> {
  return new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .gte(field, Math.floor(from))
    .lte(field, Math.ceil(to))
    .exeForMetadata();
}

/** Android often gives a screenshot no capture time. The file's own time then stands in. */
async function undatedImages(from: number, to: number): Promise<AssetMetadata[]> {
  if (Platform.OS !== 'android') return [];
  const changed = await imagesBy(AssetField.MODIFICATION_TIME, from, to);
  return changed.filter((image) => !image.creationTime);
}

function deviceImage(image: AssetMetadata): DeviceImage {
  return {
    uri: image.id,
    takenAt: image.creationTime || (image.modificationTime ?? 0),
    isScreenshot:
      Boolean(image.mediaSubtypes?.includes(MediaSubtype.SCREENSHOT)) ||
      SCREENSHOT_NAME.test(image.filename ?? ''),
  };
}

/** Null in a build made without the right to read the photo library. */
export function openDeviceImages(): DeviceImages | null {
  if (process.env.EXPO_PUBLIC_PHOTO_SCAN === 'off') return null;
  return {
    async access() {
      const permission = await getPermissionsAsync(false, ['photo']);
      if (permission.accessPrivileges === 'limited') return 'limited';
      if (permission.granted) return 'all';
      return permission.canAskAgain ? 'askable' : 'denied';
    },
    async askAccess() {
      await requestPermissionsAsync(false, ['photo']);
    },
    async takenBetween(from, to) {
      const found = await Promise.all([
        imagesBy(AssetField.CREATION_TIME, from, to),
        undatedImages(from, to),
      ]);
      return found
        .flat()
        .map(deviceImage)
        .sort((a, b) => Number(b.isScreenshot) - Number(a.isScreenshot) || a.takenAt - b.takenAt);
    },
  };
}
