import { gameGenres, games, gameTags, outsideIds, players, sessions } from '@/db/schema';
import { isMadeId } from '@/domain/imports/reading';
import type { Game } from '../games/gameChoices';
import type { Reader } from '../journal';

export type Link = Omit<typeof outsideIds.$inferSelect, 'importId'>;
export type Subject = Link['subject'];

export interface KnownSession {
  id: string;
  gameId: string;
  day: string;
  activeMs: number | null;
}

/** Our ids by one source's, and the records for which that source has a real id. */
type SourceLinks = Record<Subject, Map<string, string>> & { claimed: Set<string> };

/** What other apps call our records, both ways round. */
export class Links {
  /** Those made since it was read. */
  readonly added: Link[] = [];
  private readonly sources = new Map<string, SourceLinks>();

  constructor(readonly stored: readonly Link[]) {
    stored.forEach((link) => this.note(link));
  }

  /** It may name a record that has been deleted since. */
  localId(subject: Subject, source: string, outsideId: string): string | undefined {
    return this.of(source)[subject].get(outsideId);
  }

  /** Whether this source has a real id for the record, which then cannot be another of its records. */
  isClaimed(localId: string, source: string): boolean {
    return this.of(source).claimed.has(localId);
  }

  add(link: Link): void {
    if (this.localId(link.subject, link.source, link.outsideId)) return;
    this.note(link);
    this.added.push(link);
  }

  private note({ subject, source, outsideId, localId }: Link): void {
    const links = this.of(source);
    links[subject].set(outsideId, localId);
    if (!isMadeId(outsideId)) links.claimed.add(localId);
  }

  private of(source: string): SourceLinks {
    if (!this.sources.has(source))
      this.sources.set(source, {
        game: new Map(),
        player: new Map(),
        session: new Map(),
        claimed: new Set(),
      });
    return this.sources.get(source)!;
  }
}

/** Records by id and by a key that several may share, such as a folded name. */
export class Shelf<T extends { id: string }> {
  readonly byId = new Map<string, T>();
  private readonly byKey = new Map<string, T[]>();
  /** Keys are made only when one is asked for, which a first import never does for its sessions. */
  private readonly unsorted: T[] = [];

  constructor(
    records: readonly T[],
    private readonly keyOf: (record: T) => string,
  ) {
    records.forEach((record) => this.put(record));
  }

  put(record: T): void {
    this.byId.set(record.id, record);
    this.unsorted.push(record);
  }

  under(key: string): readonly T[] {
    for (const record of this.unsorted.splice(0)) {
      const its = this.keyOf(record);
      if (!this.byKey.get(its)?.push(record)) this.byKey.set(its, [record]);
    }
    return this.byKey.get(key) ?? [];
  }
}

export const dayKey = ({ gameId, day }: Pick<KnownSession, 'gameId' | 'day'>): string =>
  `${gameId} ${day}`;

/** The journal as an import needs to know it. Planning adds to it, so each file sees those before. */
export interface Known {
  games: Shelf<Game>;
  players: Shelf<{ id: string; searchKey: string }>;
  sessions: Shelf<KnownSession>;
  links: Links;
  /** The games that have a genre or a tag. */
  labelled: Set<string>;
}

export async function readKnown({ db }: Reader): Promise<Known> {
  const { id, gameId, day, activeMs } = sessions;
  const byName = ({ searchKey }: { searchKey: string }): string => searchKey;
  const labelled = await db
    .select({ id: gameGenres.gameId })
    .from(gameGenres)
    .union(db.select({ id: gameTags.gameId }).from(gameTags));
  return {
    labelled: new Set(labelled.map((game) => game.id)),
    games: new Shelf<Game>(await db.select().from(games), byName),
    players: new Shelf(
      await db.select({ id: players.id, searchKey: players.searchKey }).from(players),
      byName,
    ),
    sessions: new Shelf<KnownSession>(
      await db.select({ id, gameId, day, activeMs }).from(sessions),
      dayKey,
    ),
    links: new Links(await db.select().from(outsideIds)),
  };
}
