import { genres, type Genre } from './genres';

const words: Record<Genre, RegExp> = {
  action: /\baction|hack and slash|beat.?.?em up|stealth|soulslike|экшен|боевик/,
  adventure: /adventure|visual novel|interactive (fiction|film)|point.and.click|приключени|квест/,
  rpg: /role.?playing|rpg|dungeon crawl|ролев/,
  strategy:
    /strateg|tactic|wargame|tower defen[cs]e|\b4x\b|\brts\b|eurogame|worker placement|стратеги/,
  roguelike: /rogue.?li[kt]e|рогалик/,
  cards: /\bcards?\b|deck.?build|solitaire|карточн/,
  platformer: /platform|metroidvania|платформер/,
  puzzle: /puzzle|deduction|\blogic|match.?(3|three)|word game|головоломк/,
  simulation: /simulat|\bsim\b|management|tycoon|симулятор/,
  shooter: /shoot|\bfps\b|bullet hell|шутер/,
  fighting: /fighting|файтинг/,
  racing: /\bracing|\brace game|driving|гонк/,
  sports: /\bsports?\b|football|soccer|basketball|hockey|tennis|golf|спорт/,
  horror: /horror|хоррор|ужас/,
  survival: /survival(?! horror)|выживани/,
  sandbox: /sandbox|open.world|песочниц/,
  music: /music|rhythm|музык|ритм/,
  party: /\bparty\b|quiz|trivia|вечеринк|викторин/,
  casual: /casual|arcade|\bidle\b|clicker|казуальн|аркад/,
  coop: /\bco.?op|кооператив/,
  dice: /\bdice\b|кубик/,
};

/** The families that a genre's name speaks of, such as "Action RPG" or "пошаговая стратегия". */
export function genresNamed(name: string): Genre[] {
  const lower = name.toLowerCase();
  return genres.filter((genre) => words[genre].test(lower));
}
