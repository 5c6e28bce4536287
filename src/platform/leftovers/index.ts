import { Directory, Paths } from 'expo-file-system';
import { HOUR, SECOND } from '@/domain/time/clock';
import { filesIn } from '../files/phoneFile';

/** After the first screen, and before anything can be picked: a copy may keep its original's date. */
const DELAY_MS = 2 * SECOND;
/** Another app may still be uploading a shared file, and a photo may wait from an interrupted camera. */
const KEPT_MS = 12 * HOUR;

function clearLeftovers(): void {
  const folders = [
    new Directory(Paths.document, 'journal', 'out'),
    ...['picked', 'ImagePicker', 'ImageManipulator'].map((it) => new Directory(Paths.cache, it)),
  ];
  for (const file of folders.flatMap(filesIn)) {
    if ((file.lastModified ?? 0) < Date.now() - KEPT_MS) file.delete();
  }
}

/** Call it at launch. It removes the copies that picking and sharing leave, whole backups among them. */
export function clearLeftoversSoon(): void {
  setTimeout(() => {
    try {
      clearLeftovers();
    } catch (error) {
      // The system empties the cache too, and may get there first. The next launch tries again.
      console.warn(error);
    }
  }, DELAY_MS);
}
