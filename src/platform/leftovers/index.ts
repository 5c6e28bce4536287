import { HOUR, SECOND } from '@/domain/time/clock';
import { clearCopies } from './clearCopies';

/** After the first screen, and before anything can be picked: a copy may keep its original's date. */
const DELAY_MS = 2 * SECOND;
/** Another app may still be uploading a shared file, and a photo may wait from an interrupted camera. */
const KEPT_MS = 12 * HOUR;

/** Call it at launch. It removes the copies that picking and sharing leave, whole backups among them. */
export function clearLeftoversSoon(): void {
  // The system empties the cache too, and may get there first. The next launch tries again.
  setTimeout(() => void clearCopies(Date.now() - KEPT_MS).catch(console.warn), DELAY_MS);
}
