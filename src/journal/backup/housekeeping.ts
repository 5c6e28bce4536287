import { games } from '@/db/schema';
import { dayIn, today } from '@/domain/time/days';
import type { Journal } from '../journal';
import { sweepPictures } from '../photos/pictureFiles';
import { contentsOf } from './archive';
import { picturesLeftBehind } from './leftBehind';
import { listSnapshots } from './snapshotList';
import { picturesInSnapshots, pruneSnapshots, takeSnapshot } from './snapshots';

/** An empty journal gets none, so that it cannot push out the snapshots of a full one. */
export async function takeDailySnapshot(journal: Journal): Promise<void> {
  const { clock } = journal;
  const taken = (await listSnapshots(journal)).some(
    ({ occasion, takenAt }) =>
      occasion === 'daily' && dayIn(clock.zone(), takenAt) === today(clock),
  );
  if (taken || (await journal.db.$count(games)) === 0) return;
  await takeSnapshot(journal, await journal.database.alone(contentsOf), 'daily');
  await pruneSnapshots(journal);
}

/** Removes the pictures that no row, draft or snapshot names, for as long as `untouched` holds. */
export async function sweepUnused(
  journal: Journal,
  launchedAt: number,
  untouched: () => boolean,
): Promise<void> {
  if (!untouched()) return;
  const kept = [...(await picturesInSnapshots(journal)), ...(await picturesLeftBehind(journal))];
  await sweepPictures(journal, launchedAt, kept, untouched);
}
