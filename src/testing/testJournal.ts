import { hash, randomInt, randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { openDatabase } from '@/db/database';
import type { SqlDriver } from '@/db/driver';
import { idSource } from '@/domain/ids';
import type { SessionDraft } from '@/domain/sessions/draft';
import { timingFrom } from '@/domain/sessions/timing';
import { MINUTE } from '@/domain/time/clock';
import { createJournal, type Journal } from '@/journal/journal';
import { newDraft } from '@/journal/sessions/newDraft';
import { saveSession, type SaveResult } from '@/journal/sessions/saveSession';
import { upkeep } from '@/journal/upkeep';
import type { FileStore } from '@/platform/files/FileStore';
import { nodeDriver } from './nodeDriver';
import { nodeFileStore } from './nodeFileStore';
import { testClock, type TestClock } from './testClock';

export type TestJournal = Journal & { clock: TestClock };

export interface TestWorld {
  /** Local time. By default a Wednesday evening in Berlin. */
  now?: string;
  zone?: string;
  seed?: number;
  driver?: SqlDriver;
  files?: FileStore;
}

export const firstPage = { offset: 0, limit: 100 };

/** A journal as it is after its first launch, on real SQLite. */
export async function testJournal({
  now,
  zone,
  seed = 1,
  driver,
  files,
}: TestWorld = {}): Promise<TestJournal> {
  const clock = testClock(now, zone);
  const generator = xoroshiro128plus(seed);
  const journal = createJournal(await openDatabase(driver ?? nodeDriver()), {
    clock,
    newId: idSource(clock, randomInt(2 ** 32)),
    sha256: async (bytes) => hash('sha256', bytes),
    random: () => generator.next() >>> 0,
    files: files ?? nodeFileStore(join(tmpdir(), 'game-session-diary-tests', randomUUID())),
  });
  await upkeep(journal);
  return { ...journal, clock };
}

export type Saved = Extract<SaveResult, { status: 'saved' }>;

export async function mustSave(
  journal: Journal,
  draft: SessionDraft | null | undefined,
): Promise<Saved> {
  const result = draft && (await saveSession(journal, draft));
  if (result?.status !== 'saved') throw new Error(`Not saved: ${JSON.stringify(result)}`);
  return result;
}

export interface Play extends Partial<SessionDraft> {
  /** Local time. Without it the session has just ended. */
  start?: string;
  minutes?: number;
}

/** Logs a past session through the real command. */
export async function logPlay(
  journal: TestJournal,
  gameId: string,
  { start, minutes = 60, ...fields }: Play = {},
): Promise<Saved> {
  const { clock } = journal;
  const startedAt = start ? clock.at(start) : clock.now() - minutes * MINUTE;
  const timing = timingFrom(startedAt, minutes * MINUTE, clock.zone());
  return mustSave(journal, { ...(await newDraft(journal, gameId)), timing, ...fields });
}
