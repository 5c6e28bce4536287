import { File } from 'expo-file-system';

/** Reads what the image library saved, and frees it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
