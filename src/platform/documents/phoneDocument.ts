import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ByteSource } from '../files/FileStore';
import { phoneSource } from '../files/phoneFile';

/** Android's own storage. Any other provider may hand over a pipe, or download when it is opened. */
const ON_THE_PHONE =
  /^content:\/\/com\.android\.(externalstorage|providers\.(downloads|media))\.documents\//;

/** Makes a picked file readable at offsets. It replaces the one that had its `place` in an earlier pick. */
export async function phoneDocument(uri: string, place: number): Promise<ByteSource> {
  const picked = new File(uri);
  if (ON_THE_PHONE.test(uri) && picked.size > 0) return phoneSource(picked);

  const folder = new Directory(Paths.cache, 'picked');
  folder.create({ idempotent: true });
  const own = new File(folder, String(place));
  // iOS hands over a copy already, in a folder that it empties when it likes.
  await picked[Platform.OS === 'ios' ? 'move' : 'copy'](own, { overwrite: true });
  return phoneSource(own);
}
