import { instantsOf, resultOf } from '@/domain/imports/playResult';
import { isMadeId, type OutsidePlay, type Reading } from '@/domain/imports/reading';
import type { DraftSeat } from '@/domain/sessions/draft';
import { parseScore } from '@/domain/sessions/score';
import { sessionSearchKey } from '@/domain/sessions/searchKey';
import { textOrNull } from '@/domain/text/fold';
import { addDays, today } from '@/domain/time/days';
import type { Game } from '../games/gameChoices';
import { dayKey, type KnownSession } from './known';
import type { Planning } from './plan';

export interface Matched {
  file: number;
  games: Map<string, Game>;
  players: Map<string, string>;
}

/** Nobody has two seats. A second one, or a deleted player's, is a guest's of the same name. */
function seated(
  { seats }: OutsidePlay,
  players: Matched['players'],
  names: Map<string, string>,
): DraftSeat[] {
  const used = new Set<string>();
  return seats.map((seat) => {
    if (seat.playerId === null) return seat;
    const playerId = players.get(seat.playerId);
    if (!playerId || used.has(playerId))
      return { ...seat, playerId: null, guestName: names.get(seat.playerId) ?? null };
    used.add(playerId);
    return { ...seat, playerId };
  });
}

function addSession(
  { world, offsetAt, importId, plan }: Planning,
  play: OutsidePlay,
  game: Game,
  table: DraftSeat[],
  file: number,
): KnownSession {
  const usual = play.scoring ?? game.scoring;
  // "No points" would throw away the scores that were written down all the same.
  const scoring =
    usual === 'none' && table.some(({ scoreText }) => scoreText !== '') ? 'high' : usual;
  const { seats, ...result } = resultOf(play, table, scoring);
  const [note, location] = [textOrNull(play.note), textOrNull(play.location)];
  const id = world.newId();
  const session = { id, gameId: game.id, day: play.day, activeMs: play.activeMs };
  plan.sessions.push({
    ...session,
    ...instantsOf(play, offsetAt),
    ...result,
    scoring,
    pauses: [],
    leftOut: play.leftOut ?? false,
    source: 'import',
    mood: play.mood ?? null,
    note,
    location,
    searchKey: sessionSearchKey(note, location, play.moments),
    variant: textOrNull(play.variant),
    expansions: play.expansions?.length ? play.expansions : null,
    scoreSheet: null,
    importId,
    createdAt: world.clock.now(),
    editedAt: null,
  });
  seats.forEach((seat, position) => {
    plan.seats.push(Object.assign(seat, { sessionId: id, position }));
    const text = table[position]?.scoreText;
    if (text && seat.score === null && parseScore(text) === 'invalid')
      plan.flaws.push({ file, row: play.row, flaw: 'badScore', text });
  });
  play.moments?.forEach((moment, position) =>
    plan.moments.push({ ...moment, sessionId: id, position }),
  );
  return session;
}

export function planSessions(
  planning: Planning,
  reading: Reading,
  matched: Matched,
  withDuplicates: boolean,
): void {
  const { known, plan, world } = planning;
  const { source, plays } = reading;
  const { file } = matched;
  const names = new Map(reading.players.map(({ id, name }) => [id, name]));
  // Somewhere it is already tomorrow.
  const lastDay = addDays(today(world.clock), 1);
  const linkedId = ({ id }: OutsidePlay): string | undefined =>
    source === 'diary' && known.sessions.byId.has(id)
      ? id
      : known.links.localId('session', source, id);
  const inFile = new Set(plays.flatMap((play) => linkedId(play) ?? []));

  // How many sessions of a game and day came from elsewhere. Each can be the twin of one play.
  const twinsLeft = new Map<string, number>();
  const hadSessions = known.sessions.byId.size > 0;
  const hasTwin = (play: OutsidePlay, gameId: string): boolean => {
    const key = dayKey({ gameId, day: play.day });
    const foreign = ({ id }: KnownSession): boolean =>
      !inFile.has(id) && (isMadeId(play.id) || !known.links.isClaimed(id, source));
    const left = twinsLeft.get(key) ?? known.sessions.under(key).filter(foreign).length;
    twinsLeft.set(key, left - 1);
    return left > 0;
  };

  for (const play of plays) {
    const localId = linkedId(play);
    const game = matched.games.get(play.gameId);
    if (localId && known.sessions.byId.has(localId)) plan.knownSessions++;
    else if (localId || !game) plan.deleted++;
    else if (play.day > lastDay)
      plan.flaws.push({ file, row: play.row, flaw: 'future', text: `${game.title} ${play.day}` });
    else {
      if (hadSessions && hasTwin(play, game.id)) {
        plan.duplicates.push({ title: game.title, day: play.day });
        if (!withDuplicates) continue;
      }
      const session = addSession(planning, play, game, seated(play, matched.players, names), file);
      known.sessions.put(session);
      known.links.add({ subject: 'session', source, outsideId: play.id, localId: session.id });
    }
  }
}
