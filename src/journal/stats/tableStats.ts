import { sql } from 'drizzle-orm';
import { ME, type PlayerColour } from '@/domain/players/player';
import { moods } from '@/domain/sessions/session';
import type { Tally } from '@/domain/stats/timeline';
import type { Reader } from '../journal';
import { counted, type StatsScope } from './scope';

export interface Results {
  win: number;
  loss: number;
  draw: number;
  inCompany: number;
  againstOthers: number;
  /** From awful to wonderful. */
  moods: number[];
}

export async function results({ db }: Reader, scope: StatsScope): Promise<Results> {
  const conditions = [
    ...['win', 'loss', 'draw'].map((outcome) => `outcome = '${outcome}' and played`),
    `mode <> 'solo' and played`,
    `mode in ('competitive', 'teams') and played`,
    ...moods.map((mood) => `mood = ${mood}`),
  ];
  const counts = sql.raw(
    conditions.map((condition) => `count(*) filter (where ${condition})`).join(', '),
  );
  const [win = 0, loss = 0, draw = 0, inCompany = 0, againstOthers = 0, ...byMood] = await db.get<
    number[]
  >(sql`select ${counts} from sessions where ${counted(scope)}`);
  return { win, loss, draw, inCompany, againstOthers, moods: byMood };
}

export type TableMate = Tally & { id: string; name: string; colour: PlayerColour };

/** Those I played with most. */
export async function tableMates({ db }: Reader, scope: StatsScope): Promise<TableMate[]> {
  const rows = await db.values<[string, string, PlayerColour, number, number]>(sql`
    select id, name, colour, n, ms from (
      select player_id, count(*) n, total(active_ms) ms from sessions cross join seats on session_id = sessions.id
      where ${counted(scope)} and played and mode <> 'solo' and +player_id <> ${ME} group by player_id)
    cross join players on id = player_id order by n desc, ms desc, id limit 5`);
  return rows.map(([id, name, colour, sessions, activeMs]) => ({
    id,
    name,
    colour,
    sessions,
    activeMs,
  }));
}
