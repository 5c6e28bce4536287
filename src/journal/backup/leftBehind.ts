import type { World } from '../journal';
import { pictureFolders } from '../photos/pictureFiles';

const LIST = 'pictures-left-behind.txt';

/** A damaged journal cannot say which pictures it names, so all that are here are kept with it. */
export async function keepPicturesLeftBehind({ files }: World): Promise<void> {
  const paths = await Promise.all(pictureFolders.map((folder) => files.list(folder)));
  await files.write(LIST, new TextEncoder().encode(paths.flat().join('\n')));
}

export async function picturesLeftBehind({ files }: World): Promise<string[]> {
  if (!(await files.size(LIST))) return [];
  return new TextDecoder().decode(await files.read(LIST)).split('\n');
}
