import { gameKinds } from '@/domain/games/game';
import type { Activity, Trait } from '@/domain/measures/measure';
import { ME } from '@/domain/players/player';
import { BREAK_MS } from '@/domain/sessions/timer';
import { MINUTE } from '@/domain/time/clock';

// Conditions on a session called `s`, over the tables that `readMeasures` names. They are fixed
// text, with nothing of the user's in them.

const hourOf = (instant: string, offset: string): string =>
  `((${instant} / 1000 + ${offset} * 60) % 86400 / 3600)`;
const START_HOUR = hourOf('s.started_at', 's.utc_offset');
const END_HOUR = hourOf('s.ended_at', 's.end_utc_offset');
const WEEKDAY = `strftime('%u', s.day)`;
const MINUTES = `(s.active_ms / ${MINUTE})`;
const SEATS = '(select count(*) from seats where session_id = s.id)';

const on = (date: string): string => `substr(s.day, 6) = '${date}'`;
const mine = (outcome: string): string => `s.played and s.outcome = '${outcome}'`;
const moment = (kind: string): string =>
  `s.id in (select session_id from its_moments where kind = '${kind}')`;
const ofGames = (condition: string): string =>
  `s.game_id in (select id from its_games where ${condition})`;
const mySeat = (condition: string): string =>
  `exists (select 1 from seats my where session_id = s.id and +player_id = '${ME}' and ${condition})`;

/** The best score among the others at my table. */
const BEST_OTHER = `(select max(score) from seats where session_id = s.id and position <> my.position)`;
const OTHERS = 'from sessions where game_id = s.game_id and rowid <> s.rowid';
/** Of two plays in a day, one is the return and the other is not. */
const EARLIER = `${OTHERS} and day <= s.day
  and (day < s.day or (coalesce(started_at, 0), rowid) < (coalesce(s.started_at, 0), s.rowid))`;
const gapBefore = (days: number, also = 'true'): string =>
  `(select julianday(s.day) - julianday(day) >= ${days} and ${also} ${EARLIER} order by day desc limit 1)`;

const NOTE = 's.note is not null';
const PHOTO = 'exists (select 1 from photos where session_id = s.id)';
const MOMENT = 'exists (select 1 from moments where session_id = s.id)';
const EVENING = `(${START_HOUR} >= 18 or ${START_HOUR} < 4)`;

const traits: Record<Trait, string> = {
  firstOfDay: `coalesce((select session_id from credits where purse = 'food' and day = s.day order by id limit 1), s.id) = s.id`,
  firstPlay: `s.rowid = (select rowid from sessions where game_id = s.game_id order by day, started_at limit 1)`,
  comeback: gapBefore(30),
  // True of both sessions around the gap, since they may be entered in either order.
  // A play that was imported later brings no creature to a session that was logged before it.
  longGap: `(${gapBefore(90, "(source <> 'import' or created_at <= s.created_at)")}
    or (select julianday(day) - julianday(s.day) >= 90 and source <> 'import' ${OTHERS} and day >= s.day order by day limit 1))`,
  familiar: `exists (select 1 ${OTHERS} and day <= s.day limit 1 offset 3)`,
  win: mine('win'),
  loss: mine('loss'),
  draw: mine('draw'),
  decided: `s.outcome <> 'none'`,
  coopWin: `s.mode = 'coop' and ${mine('win')}`,
  together: `s.mode in ('coop', 'teams')`,
  teams: `s.mode = 'teams'`,
  solo: `s.mode = 'solo'`,
  company: `s.mode <> 'solo' and s.played`,
  pair: `${SEATS} = 2`,
  crowd: `${SEATS} >= 4`,
  note: NOTE,
  photo: PHOTO,
  mood: 's.mood is not null',
  happy: 's.mood >= 4',
  moment: MOMENT,
  boss: moment('boss'),
  credits: moment('credits'),
  complete: moment('complete'),
  place: 's.location is not null',
  role: mySeat('role is not null'),
  rested: `exists (select 1 from json_each(s.pauses) where value ->> 'lengthMs' >= ${BREAK_MS})`,
  short: `${MINUTES} <= 30`,
  unhurried: `${MINUTES} >= 60`,
  dawn: `${START_HOUR} between 5 and 6`,
  daytime: `${START_HOUR} between 4 and 17`,
  evening: EVENING,
  boardNight: `${ofGames("kind = 'board'")} and ${EVENING}`,
  night: `${END_HOUR} < 4`,
  weekday: `${WEEKDAY} <= '5'`,
  weekend: `${WEEKDAY} > '5'`,
  acrossMidnight: `date(s.ended_at / 1000 + s.end_utc_offset * 60, 'unixepoch') > s.day`,
  newYear: on('01-01'),
  leapDay: on('02-29'),
  friday13: `substr(s.day, 9) = '13' and ${WEEKDAY} = '5'`,
  halloween: on('10-31'),
  valentine: `${on('02-14')} and ${SEATS} = 2`,
  piDay: on('03-14'),
  lunch: `${START_HOUR} between 12 and 13 and ${MINUTES} <= 45 and ${WEEKDAY} <= '5'`,
  oneMinute: `${MINUTES} = 1`,
  minutes42: `${MINUTES} = 42`,
  happyMonday: `s.mood = 5 and ${WEEKDAY} = '1'`,
  happyLoss: `s.mood = 5 and ${mine('loss')}`,
  sadWin: `s.mood <= 2 and ${mine('win')}`,
  zeroScore: mySeat('score = 0'),
  negativeScore: mySeat('score < 0'),
  hugeScore: mySeat('score >= 1000'),
  byOnePoint: `${mine('win')} and ${mySeat(`score - ${BEST_OTHER} = 1`)}`,
  lowWin: `s.scoring = 'low' and ${mine('win')}`,
  overruled: `s.mode = 'competitive' and s.scoring = 'high' and ${mine('win')} and ${mySeat(`score < ${BEST_OTHER}`)}`,
  eightSeats: `${SEATS} >= 8`,
  strangers: '(select count(*) from seats where session_id = s.id and +player_id is null) >= 3',
  watched: 'not s.played',
  longNote: 'length(s.note) >= 500',
  fullPage: `${NOTE} and s.mood is not null and ${PHOTO} and ${MOMENT}`,
  antique: ofGames('year < 1980'),
  brandNew:
    'exists (select 1 from games where id = s.game_id and year = cast(substr(s.day, 1, 4) as integer))',
};

export function conditionOf(activity: Activity): string {
  if (activity in traits) return traits[activity as Trait];
  if (gameKinds.some((kind) => kind === activity)) return ofGames(`kind = '${activity}'`);
  return `s.game_id in (select game_id from its_genres where genre = '${activity}')`;
}
