import type { GameKind, GameStatus, Mode, Scoring } from '../games/game';
import type { Genre } from '../games/genres';
import type { Outcome } from '../sessions/result';
import { fold } from '../text/fold';

/** What people and other apps call each of our keys, as patterns over folded text. */
export type Words<Key extends string> = Partial<Record<Key, RegExp>>;

function meanings<Key extends string>(words: Words<Key>, text: string): Key[] {
  const folded = text === '' ? '' : fold(text);
  return folded ? (Object.keys(words) as Key[]).filter((key) => words[key]?.test(folded)) : [];
}

/** The first key that fits. */
export function meaning<Key extends string>(words: Words<Key>, text: string): Key | null {
  return meanings(words, text)[0] ?? null;
}

export const kindWords: Words<GameKind> = {
  ttrpg: /ttrpg|tabletop r|rpgitem|^нри|настольная ролевая/,
  video: /video|видео|компьютерн/,
  card: /^card|карточн/,
  phone: /phone|mobile|телефон|мобильн/,
  board: /board|настол/,
};

export const statusWords: Words<GameStatus> = {
  backlog:
    /backlog|^(not |un)(played|started|finished)|plan|wish|want|to play|план|хочу|не (начат|игра|пройден)/,
  dropped: /drop|abandon|retire|quit|брош|бросил/,
  paused: /pause|hold|stall|shelved|пауз|отлож/,
  finished: /finish|complet|beat|done|100%|пройден|прош[ел]|заверш/,
  playing: /play|progress|started|игра|прохож|процесс/,
};

export const modeWords: Words<Mode> = {
  solo: /^(solo|соло|одиноч)/,
  coop: /^(co-?op|кооп)/,
  teams: /^(team|команд)/,
  competitive: /^(compet|versus|vs$|каждый|соревн)/,
};

export const scoringWords: Words<Scoring> = {
  high: /^(high|больше)/,
  low: /^(low|меньше)/,
  none: /^(no|без)/,
};

export const outcomeWords: Words<Outcome> = {
  win: /^(w|win|won|victory|yes|y|true|1|x|\+|✓|✔|победа|выигр[а-я]+|да|истина)$/,
  loss: /^(l|loss|lost|lose|defeat|no|n|false|0|поражение|проигр[а-я]+|нет|ложь)$/,
  draw: /^(d|draw|tied?|ничья)$/,
  none: /^(none|no result|nobody|no one|никто)$/,
};

export const isMe = (name: string): boolean => /^(me|myself|я)\.?$/.test(fold(name));
export const isGuest = (name: string): boolean =>
  /^(anonymous( player)?|guest|гость|аноним)( \d+)?$/.test(fold(name));

const genreWords: Record<Genre, RegExp> = {
  action: /action|hack|экшен/,
  adventure: /adventure|point.and.click|visual novel|приключ/,
  rpg: /rpg|role.?playing|ролев/,
  strategy: /strateg|tactic|moba|стратег/,
  roguelike: /rogue|рогалик/,
  cards: /\bcard|deck|карточ/,
  platformer: /platform|платформер/,
  puzzle: /puzzle|головолом/,
  simulation: /simulat|симулятор/,
  shooter: /shoot|шутер/,
  fighting: /fight|файтинг/,
  racing: /racing|driving|гонк/,
  sports: /sport|спорт/,
  horror: /horror|хоррор|ужас/,
  survival: /survival|выживан/,
  sandbox: /sandbox|песочниц/,
  music: /music|rhythm|музык/,
  party: /party|trivia|вечерин/,
  casual: /casual|казуал/,
  coop: /co-?op|кооп/,
  dice: /\bdice|кубик/,
};

export function genresIn(text: string): Genre[] {
  return meanings(genreWords, text);
}

/** The name of a row that sums up the others. */
export const TOTALS = /^((grand )?totals?|sum|итого|всего):?$/i;
