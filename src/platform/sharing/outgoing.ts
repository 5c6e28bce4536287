import { openFileStore } from '../files';
import type { FileStore } from '../files/FileStore';

const FOLDER = 'out';

/** A place for one file on its way out. The one before it is removed, since nothing says when it was taken. */
export async function outgoing(name: string): Promise<{ store: FileStore; path: string }> {
  const store = openFileStore('journal');
  for (const earlier of await store.list(FOLDER)) await store.remove(earlier);
  return { store, path: `${FOLDER}/${name}` };
}
