import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { blankSeat, type DraftSeat } from '../../sessions/draft';
import { fold } from '../../text/fold';
import { MINUTE } from '../../time/clock';
import { plainNumber } from '../amounts';
import { readDate } from '../dates';
import { madeId, numbering, type OutsideGame, type OutsidePlayer, type Reading } from '../reading';
import { MOST_RECORDS, Unreadable } from '../unreadable';
import { isGuest, kindWords, meaning } from '../words';
import { amount, text } from './fields';

const seat = z.object({ username: text, name: text, score: text, win: text });
const play = z.object({
  id: text,
  date: text,
  quantity: amount,
  length: amount,
  nowinstats: text,
  location: text,
  comments: text,
  item: z
    .object({ name: text, objectid: text, subtypes: z.unknown().optional() })
    .catch({ name: '', objectid: '' }),
  players: z.object({ player: z.array(seat) }).catch({ player: [] }),
});
const pages = z.array(
  z.object({ username: text, total: amount, play: z.array(z.unknown()).catch([]) }),
);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => ['plays', 'play', 'player'].includes(name),
});

function parse(xml: string): z.infer<typeof pages> {
  // Pages are pasted one after another, declarations and all. The lines keep their numbers.
  const start = xml.search(/<plays[\s>/]/);
  const lines = xml.slice(0, start).replace(/[^\n]/g, '');
  const body = `<file>${lines}${xml.slice(start).replace(/<\?xml[^<>]*>/g, '')}</file>`;
  const valid = XMLValidator.validate(body);
  if (valid !== true || /<!DOCTYPE/i.test(body))
    throw new Unreadable('brokenXml', valid === true ? 0 : valid.err.line);
  return pages.catch([]).parse((parser.parse(body) as { file: { plays: unknown } }).file.plays);
}

const userId = (username: string): string => `user:${username.toLowerCase()}`;

/** People often type a friend's name in one play and pick their account in another. */
function accountsByName(seats: z.infer<typeof seat>[]): Map<string, string | null> {
  const accounts = new Map<string, string | null>();
  for (const { name, username } of seats) {
    if (!username) continue;
    const known = accounts.get(fold(name));
    accounts.set(
      fold(name),
      known === undefined || known === userId(username) ? userId(username) : null,
    );
  }
  return accounts;
}

/** One or several pages of BoardGameGeek's plays. */
export function readBggPlays(xml: string): Reading {
  const file = parse(xml);
  const records = file.flatMap((page) => page.play).map((record) => play.safeParse(record).data);
  if (records.reduce((sum, it) => sum + Math.max(1, it?.quantity ?? 1), 0) > MOST_RECORDS)
    throw new Unreadable('tooMany');
  const accounts = accountsByName(records.flatMap((it) => it?.players.player ?? []));
  const games = new Map<string, OutsideGame>();
  const players = new Map<string, OutsidePlayer>();
  const numbered = numbering();
  const owner = file[0]?.username;
  const read: Pick<Reading, 'plays' | 'flaws'> = { plays: [], flaws: [] };

  const seatOf = ({ username, name, score, win }: z.infer<typeof seat>): DraftSeat => {
    const guest = !username && (name === '' || isGuest(name));
    const id = username ? userId(username) : (accounts.get(fold(name)) ?? madeId(fold(name)));
    if (!guest && !players.has(id)) players.set(id, { id, name: name || username });
    return {
      ...blankSeat(guest ? null : id),
      scoreText: plainNumber(score, '.'),
      winner: win === '1',
    };
  };

  records.forEach((it, index) => {
    const row = index + 1;
    const day = it && readDate(it.date)?.day;
    if (!it?.item.name || !day) {
      const flaw = !it ? 'badRecord' : it.item.name ? 'badDate' : 'noGame';
      return void read.flaws.push({
        row,
        flaw,
        text: `${it?.item.name ?? ''} ${it?.date ?? ''}`.trim(),
      });
    }
    const { name: title, objectid, subtypes } = it.item;
    const gameId = objectid || madeId(fold(title));
    if (!games.has(gameId)) {
      games.set(gameId, {
        id: gameId,
        title,
        kind: meaning(kindWords, JSON.stringify(subtypes ?? '')) ?? 'board',
      });
    }
    const seats = it.players.player.map(seatOf);
    const times = Math.max(1, Math.floor(it.quantity));
    const id = it.id || numbered(madeId(gameId, day));
    // BoardGameGeek has no co-op flag. A table that won as one, with no scores to tie, was one.
    const together =
      seats.length > 1 && seats.every(({ winner, scoreText }) => winner && !scoreText);
    for (let time = 1; time <= times; time++) {
      read.plays.push({
        id: `${id}/${time}`,
        row,
        gameId,
        day,
        activeMs: it.length > 0 ? Math.round((it.length * MINUTE) / times) : null,
        seats,
        mode: together ? 'coop' : 'competitive',
        leftOut: it.nowinstats === '1',
        note: it.comments,
        location: it.location,
      });
    }
  });
  return {
    ...read,
    source: 'bgg',
    games: [...games.values()],
    players: [...players.values()],
    me: owner ? userId(owner) : null,
    playsInAll: file[0]?.total,
  };
}
