import type { World } from '../journal';

export const SNAPSHOTS = 'snapshots';

export type Occasion = 'daily' | 'update' | 'restore';

export interface Snapshot {
  path: string;
  takenAt: number;
  occasion: Occasion;
}

/** The latest first. */
export async function listSnapshots({ files }: Pick<World, 'files'>): Promise<Snapshot[]> {
  const snapshots: Snapshot[] = [];
  for (const path of await files.list(SNAPSHOTS)) {
    const [, takenAt, occasion] = /(\d+)-(daily|update|restore)-[\w-]+\.zip$/.exec(path) ?? [];
    // A browser that is killed while writing one leaves an empty file.
    if (occasion && (await files.size(path)))
      snapshots.push({ path, takenAt: Number(takenAt), occasion: occasion as Occasion });
  }
  return snapshots.sort((a, b) => b.takenAt - a.takenAt);
}
