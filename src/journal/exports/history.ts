import { eq, getTableColumns, sql } from 'drizzle-orm';
import { games, sessions } from '@/db/schema';
import type { GameKind } from '@/domain/games/game';
import type { Seat } from '@/domain/sessions/result';
import type { Moment } from '@/domain/sessions/session';
import type { Reader } from '../journal';
import type { Session } from '../sessions/storedSession';

export type PastSession = Session & {
  title: string;
  kind: GameKind;
  /** `name` is the player's or the guest's. It is empty for me and for a guest who has none. */
  seats: (Omit<Seat, 'guestName'> & { name: string })[];
  moments: Moment[];
};

/** Every session, or those of one game, the oldest first. */
export function history({ db }: Reader, gameId?: string): Promise<PastSession[]> {
  const seats = sql`(select json_group_array(json_object('playerId', player_id, 'team', team, 'role', role,
    'score', score, 'winner', json(iif(winner, 'true', 'false')),
    'name', coalesce((select name from players where id = player_id), guest_name, '')))
    from (select * from seats where session_id = sessions.id order by position))`;
  const moments = sql`(select json_group_array(json_object('kind', kind, 'label', label))
    from (select * from moments where session_id = sessions.id order by position))`;
  return db
    .select({
      ...getTableColumns(sessions),
      title: games.title,
      kind: games.kind,
      seats: seats.mapWith((list: string) => JSON.parse(list) as PastSession['seats']),
      moments: moments.mapWith((list: string) => JSON.parse(list) as Moment[]),
    })
    .from(sessions)
    .innerJoin(games, eq(games.id, sessions.gameId))
    .where(gameId === undefined ? undefined : eq(sessions.gameId, gameId))
    .orderBy(sessions.day, sessions.startedAt);
}
