import { shareFile } from '.';
import { outgoing } from './outgoing';

export async function shareBytes(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const { store, path } = await outgoing(name);
  await store.write(path, bytes);
  await shareFile({ uri: await store.uri(path), name, mimeType });
}
