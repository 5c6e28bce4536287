import { inline, quotation } from '@/domain/exports/markdown';
import { ME } from '@/domain/players/player';
import { MINUTE } from '@/domain/time/clock';
import { timeOfDayAt } from '@/domain/time/days';
import type { Dictionary } from '@/i18n/dictionary';
import type { Game } from '../games/gameChoices';
import type { Reader } from '../journal';
import { history, type PastSession } from './history';

type Part = string | number | false | null | undefined;

const line = (parts: Part[]): string => inline(parts.filter(Boolean).join(' · '));

function entry(session: PastSession, t: Dictionary): Part[] {
  const { day, startedAt, utcOffset, activeMs, outcome, mood, moments, seats, note } = session;
  const time = startedAt === null ? '' : `, ${t.format.time(timeOfDayAt(startedAt, utcOffset))}`;
  const table = seats.map(({ playerId, name, role, score, winner }) => {
    const who = playerId === ME ? t.common.me : name || t.common.guest;
    return `- ${line([who, role, score !== null && t.format.score(score), winner && t.sessions.winner])}`;
  });
  return [
    `## ${t.format.day(day)}${time}`,
    line([
      activeMs !== null && t.format.duration(activeMs),
      outcome !== 'none' && t.common.outcomes[outcome],
      mood && t.common.moods[mood],
      ...moments.map(({ kind, label }) => label ?? t.common.moments[kind]),
      session.location,
      session.variant,
      ...(session.expansions ?? []),
    ]),
    (seats.length > 1 || seats.some(({ score }) => score !== null)) && table.join('\n'),
    note && quotation(note),
  ];
}

/** A game's sessions from the first to the last, as Markdown. */
export async function chronicle(reader: Reader, game: Game, t: Dictionary): Promise<string> {
  const sessions = await history(reader, game.id);
  const totalMs = sessions.reduce(
    (sum, { activeMs }) => sum + (activeMs ?? 0),
    game.priorMinutes * MINUTE,
  );
  const blocks = [
    `# ${inline(game.title)}`,
    line([
      t.common.kinds[game.kind],
      game.platform,
      game.maker,
      game.year,
      game.rating !== null && `${game.rating}/10`,
    ]),
    line([t.common.sessions(sessions.length), totalMs > 0 && t.format.duration(totalMs)]),
    ...sessions.flatMap((session) => entry(session, t)),
    game.stopNote && inline(t.play.stoppedAt(game.stopNote)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
