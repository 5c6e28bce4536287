import { fold } from '../../text/fold';

/** What a column can mean, with the headings that say so once figures and marks are taken out. */
const headings = {
  game: 'game|game (name|title|played)|board ?game|title|objectname|игра|игры|название( игры)?|настолка',
  date: 'date|day|when|played( on| at)?|(play|session) ?date|date played|timestamp|date ?time|дата( игры| партии| и время)?|день|когда',
  start: 'start|start(ed)? (time|at)|started|time of day|начало|время начала',
  end: 'end|end(ed)? (time|at)|ended|finish( time)?|конец|окончание|время окончания',
  minutes: '(.* )?(minutes|mins?|минуты?|мин)( played)?',
  hours: '(.* )?(hours|hrs?|h|часы|часов|ч)( played)?',
  seconds: '(.* )?(seconds|secs?|секунды?|сек)',
  players: 'players?( name)?s?|who( played)?|participants|people|p|игроки?|участники?|кто играл',
  opponents: 'opponents?|(played )?with|against|vs|соперники?|противники?|с кем',
  score: '((player|p|my|opponent) )?(scores?|points)|pts|vp|очки( игрока)?|счет|баллы',
  /** The heading is a player's name, and the cells are that player's scores. */
  scoreOf: 'me|я',
  winner: 'winners?|who won|won by|победител[ьи]|кто (победил|выиграл)',
  result: 'result|outcome|win|i won|w l( d)?|win loss|результат|итог|исход|победа',
  note: 'notes?|comments?|remarks?|заметк[аи]|комментари[йи]|примечани[ея]',
  location: 'location|place|where|venue|место|где',
  variant: 'variant|scenario|map|вариант|сценарий',
  expansions: 'expansions?|дополнени[ея]',
  kind: 'kind|(game )?type|тип( игры)?|вид',
  platform: 'platforms?|system|console|платформ[аы]',
  status: '(completion )?status|статус',
  rating: '(my )?rating|оценка|рейтинг',
  year: '(release )?year|год( выпуска)?',
  maker: 'maker|developers?|designers?|author|разработчик|авторы?',
  genres: 'genres?|жанры?',
  tags: 'tags?|теги|метки',
  mode: 'mode|режим',
  scoring: 'scoring',
  mood: 'mood|настроение',
  moments: 'moments?|моменты?',
  won: 'won',
  team: 'team|команда',
  role: 'role|faction|character|роль|фракция|персонаж',
  // Our own export's.
  leftOut: 'left out of statistics',
  stopNote: 'where i stopped',
  prior: 'minutes before the journal',
  utcOffset: 'utc offset',
  sessionId: 'session id',
  gameId: 'game id',
  playerId: 'player id',
};

/** Headings whose meaning depends on the other columns or on their own cells. */
const unclear = {
  name: 'name|имя',
  length:
    'duration|length|play ?time|time (played|spent)|total time|длительность|продолжительность|время игры|наиграно',
  time: 'time|время',
};

export type Role = keyof typeof headings;
export type HeadingRole = Role | keyof typeof unclear;
export const roles = Object.keys(headings) as Role[];

const LONGEST_HEADING = 60;
const patterns = Object.entries({ ...headings, ...unclear }).map(
  ([role, words]) => [role as HeadingRole, new RegExp(`^(${words})$`)] as const,
);

function lookUp(heading: string): HeadingRole | null {
  const words = fold(heading)
    .replace(/[^a-zа-яй]+/g, ' ')
    .trim();
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** A bracket may hold the unit, as in "Length (min)", or only a hint, as in "Date (d/m/y)". */
export function roleOfHeading(heading: string): HeadingRole | null {
  if (heading.length > LONGEST_HEADING) return null;
  return lookUp(heading) ?? lookUp(heading.replace(/\(.*\)/, ''));
}
