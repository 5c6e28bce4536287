import { getDocumentAsync } from 'expo-document-picker';
import { blobSource } from '../files/blobSource';
import { phoneDocument } from './phoneDocument';
import type { PickedFile } from './PickedFile';

/** None when the picker is closed. Any type can be chosen, since phones often mislabel them. */
export async function pickFiles(count: 'one' | 'many'): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: count === 'many',
    // The library copies on the thread that draws, which a large backup would freeze.
    copyToCacheDirectory: false,
    base64: false,
  });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri, file }, place) => ({
      name,
      ...(file ? blobSource(file) : await phoneDocument(uri, place)),
    })),
  );
}
