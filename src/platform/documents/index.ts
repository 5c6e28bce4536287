import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { blobSource } from '../files/blobSource';
import { phoneSource } from '../files/phoneFile';
import type { PickedFile } from './PickedFile';

/** None when the picker is closed. Any type can be chosen, since phones often mislabel them. */
export async function pickFiles(count: 'one' | 'many'): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: count === 'many',
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ name, uri, file }) => ({
    name,
    ...(file ? blobSource(file) : phoneSource(new File(uri))),
  }));
}
