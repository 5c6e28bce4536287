import { z } from 'zod';
import type { Mode, Scoring } from '../../games/game';
import { blankSeat, type DraftSeat } from '../../sessions/draft';
import { fold } from '../../text/fold';
import { MINUTE } from '../../time/clock';
import { ratingOf } from '../amounts';
import { readDate } from '../dates';
import { madeId, numbering, type OutsideGame, type OutsidePlay, type Reading } from '../reading';
import { Unreadable } from '../unreadable';
import { amount, flag, text } from './fields';

const records = z.array(z.unknown());

const named = z.object({ id: text, uuid: text, name: text });
const player = named.extend({ isAnonymous: flag });
const game = named.extend({
  bggId: amount,
  bggYear: amount,
  designers: text,
  rating: amount,
  cooperative: flag,
  highestWins: z.unknown().default(true).pipe(flag),
  noPoints: flag,
  usesTeams: flag,
});
const play = z.object({
  uuid: text,
  gameRefId: text,
  locationRefId: text,
  playDate: text,
  durationMin: amount,
  ignored: flag,
  usesTeams: flag,
  comments: text,
  board: text,
  scoringSetting: amount,
  expansionPlays: z
    .array(z.object({ gameRefId: text }))
    .default([])
    .catch([]),
  playerScores: z
    .array(z.object({ playerRefId: text, score: text, winner: flag, team: text, role: text }))
    .nullish(),
});
const file = z.object({
  about: text,
  games: records,
  players: records.catch([]),
  plays: records.catch([]),
  locations: z.array(named).catch([]),
  userInfo: z.object({ meRefId: text }).catch({ meRefId: '' }),
});

const scoringSettings: Record<number, Scoring> = {
  1: 'high',
  2: 'low',
  3: 'none',
  4: 'high',
  5: 'low',
  6: 'none',
};

function modeOf({ usesTeams, scoringSetting }: z.infer<typeof play>, { mode }: OutsideGame): Mode {
  const coop = scoringSettings[scoringSetting] ? scoringSetting >= 4 : mode === 'coop';
  if (coop) return 'coop';
  return usesTeams ? 'teams' : 'competitive';
}

function gameOf(id: string, it: z.infer<typeof game>): OutsideGame {
  return {
    id,
    title: it.name,
    kind: 'board',
    bggId: it.bggId > 0 ? String(it.bggId) : null,
    year: Math.trunc(it.bggYear) || null,
    maker: it.designers,
    rating: ratingOf(it.rating, 100),
    mode: it.cooperative ? 'coop' : it.usesTeams ? 'teams' : 'competitive',
    scoring: it.noPoints ? 'none' : it.highestWins ? 'high' : 'low',
  };
}

function parse(json: string): z.infer<typeof file> {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new Unreadable('brokenJson');
  }
  const { data } = file.safeParse(value);
  if (!data) throw new Unreadable('unknown');
  return data;
}

/** An export of BG Stats, or a `.bgsplay`, whose "me" is whoever sent it. */
export function readBgStats(json: string, fileName: string): Reading {
  const data = parse(json);
  const reading: Reading = {
    source: 'bgstats',
    games: [],
    players: [],
    plays: [],
    me: null,
    flaws: [],
  };
  const numbered = numbering();
  const idOf = (uuid: string, ...content: unknown[]): string =>
    uuid.toLowerCase() || numbered(madeId(...content));

  const games = new Map<string, OutsideGame>();
  data.games.forEach((record, index) => {
    const it = game.safeParse(record).data;
    if (!it?.name)
      return void reading.flaws.push({ row: index + 1, flaw: 'noGame', text: 'games' });
    games.set(it.id, gameOf(idOf(it.uuid, 'game', fold(it.name)), it));
    reading.games.push(games.get(it.id)!);
  });
  const playerIds = new Map<string, string>();
  for (const record of data.players) {
    const it = player.safeParse(record).data;
    if (!it?.name || it.isAnonymous) continue;
    playerIds.set(it.id, idOf(it.uuid, 'player', fold(it.name)));
    reading.players.push({ id: playerIds.get(it.id)!, name: it.name });
  }
  const sent = /\.bgsplay$/i.test(fileName) || /play file/i.test(data.about);
  reading.me = sent ? null : (playerIds.get(data.userInfo.meRefId) ?? null);
  const places = new Map(data.locations.map(({ id, name }) => [id, name]));

  const playOf = (it: z.infer<typeof play>, row: number): OutsidePlay | 'noGame' | 'badDate' => {
    const played = games.get(it.gameRefId);
    const date = readDate(it.playDate);
    if (!played || !date) return played ? 'badDate' : 'noGame';
    const scores = it.playerScores ?? [];
    const teams = [...new Set(scores.map(({ team }) => team).filter(Boolean))];
    const seats = scores.map(({ playerRefId, score, winner, team, role }): DraftSeat => ({
      ...blankSeat(playerIds.get(playerRefId) ?? null),
      scoreText: score,
      winner,
      role,
      team: team ? teams.indexOf(team) : null,
    }));
    const mode = modeOf(it, played);
    const table = seats.map(({ playerId, scoreText }) => [playerId, scoreText]);
    return {
      ...date,
      id: idOf(it.uuid, played.id, it.playDate, it.durationMin, ...table),
      row,
      gameId: played.id,
      // BG Stats writes ten in the morning when only the day was entered.
      time: date.time?.hour === 10 && date.time.minute === 0 ? null : date.time,
      activeMs: it.durationMin > 0 ? Math.round(it.durationMin * MINUTE) : null,
      seats,
      mode,
      scoring: scoringSettings[it.scoringSetting] ?? played.scoring,
      outcome: mode === 'coop' && seats.length > 0 ? 'loss' : null,
      leftOut: it.ignored,
      note: it.comments,
      location: places.get(it.locationRefId),
      variant: it.board,
      expansions: it.expansionPlays.flatMap(({ gameRefId }) => games.get(gameRefId)?.title ?? []),
    };
  };
  data.plays.forEach((record, index) => {
    const it = play.safeParse(record).data;
    const read = it ? playOf(it, index + 1) : 'badRecord';
    if (typeof read === 'object') reading.plays.push(read);
    else reading.flaws.push({ row: index + 1, flaw: read, text: it?.playDate ?? '' });
  });
  return reading;
}
