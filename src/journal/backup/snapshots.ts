import { DAY } from '@/domain/time/clock';
import type { World } from '../journal';
import { openArchive, writeArchive, type Contents } from './archive';
import { Refusal } from './refusal';
import { listSnapshots, SNAPSHOTS, type Occasion } from './snapshotList';

const KEPT: Record<Occasion, number> = { daily: 7, update: 2, restore: 3 };
/** Trying one backup after another must not push out the journal that was there before the first. */
const UNDO_KEPT_MS = 30 * DAY;
const LARGE_BYTES = 50_000;

/** A backup without its pictures, which stay in the file store for as long as a snapshot names them. */
export async function takeSnapshot(
  world: World,
  contents: Contents,
  occasion: Occasion,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  async function keep(chunk: Uint8Array): Promise<void> {
    chunks.push(chunk);
    // Nothing else here waits for the device, so a long history would hold up the screens.
    if (chunk.length > LARGE_BYTES) await new Promise((resolve) => setTimeout(resolve));
  }
  await writeArchive(world, keep, contents);
  // In one piece, because the store makes a whole file appear at once.
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  const path = `${SNAPSHOTS}/${world.clock.now()}-${occasion}-${world.newId()}.zip`;
  await world.files.write(path, bytes);
  return path;
}

export async function pruneSnapshots(world: World): Promise<void> {
  const now = world.clock.now();
  // One taken while the clock was set ahead must not outlast those that follow it.
  const all = (await listSnapshots(world)).sort(
    (a, b) => Number(a.takenAt > now) - Number(b.takenAt > now),
  );
  const kept = Object.entries(KEPT).flatMap(([occasion, count]) =>
    all
      .filter((it) => it.occasion === occasion)
      .filter(
        ({ takenAt }, place) =>
          place < count || (occasion === 'restore' && now - takenAt < UNDO_KEPT_MS),
      ),
  );
  for (const path of await world.files.list(SNAPSHOTS)) {
    if (!kept.some((it) => it.path === path)) await world.files.remove(path);
  }
}

export async function picturesInSnapshots(world: World): Promise<string[]> {
  const lists: string[][] = [];
  for (const { path } of await listSnapshots(world)) {
    try {
      lists.push(
        (await openArchive(world, await world.files.source(path))).manifest.picturesLeftOut,
      );
    } catch (error) {
      // A damaged one can never be restored. After any other failure its pictures may still be needed.
      if (!(error instanceof Refusal) || error.why === 'newer') throw error;
    }
  }
  return lists.flat();
}
