import { today, type Day } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { ME } from '@/domain/players/player';
import { loadDictionary } from '@/i18n/dictionary';
import type { Language } from '@/domain/settings/settings';
import { listResidents } from '@/journal/creatures/residents';
import { gameChoices } from '@/journal/games/gameChoices';
import type { Reader } from '@/journal/journal';
import { listPlayers } from '@/journal/players/playerQueries';
import { listSessions } from '@/journal/sessions/listSessions';
import { lastPlayDay } from '@/journal/stats/timeStats';
import { firstPlayDay } from '@/journal/stats/yearStats';
import { earnedTrophies, latestTrophies } from '@/journal/trophies/trophies';
import { describeRange } from '../stats/view';
import { describeTrophy } from '../trophies/TrophyBadge';

export const cardKinds = [
  'session',
  'game',
  'creature',
  'trophy',
  'rivalry',
  'week',
  'season',
  'year',
  'profile',
] as const;
export type CardKind = (typeof cardKinds)[number];

export interface Subject {
  value: string;
  label: string;
}

/** Anything older has its own screen, which leads to its card. */
const OFFERED = { offset: 0, limit: 24 };

export function isPeriod(kind: CardKind): kind is 'week' | 'season' | 'year' {
  return kind === 'week' || kind === 'season' || kind === 'year';
}

async function everySubject(
  reader: Reader,
  kind: CardKind,
  language: Language,
): Promise<Subject[]> {
  const t = await loadDictionary(language);
  const now: Day = today(reader.clock);
  if (isPeriod(kind)) {
    const first = (await firstPlayDay(reader)) ?? now;
    const last = (await lastPlayDay(reader)) ?? now;
    const latest = last < periodRange(kind, now).from ? last : now;
    return Array.from({ length: OFFERED.limit }, (_, back) => periodRange(kind, latest, back))
      .filter(({ to }, back) => back === 0 || to >= first)
      .map((range) => ({ value: range.to, label: describeRange(kind, range, t, now) }));
  }
  switch (kind) {
    case 'session':
      return (await listSessions(reader, {}, OFFERED)).map(({ id, game, day }) => ({
        value: id,
        label: `${t.format.day(day, now)}: ${game.title}`,
      }));
    case 'game':
      return (await gameChoices(reader, '', OFFERED)).map(({ id, title }) => ({
        value: id,
        label: title,
      }));
    case 'creature':
      return (await listResidents(reader)).map(({ speciesId }) => ({
        value: speciesId,
        label: t.species[speciesId].name,
      }));
    case 'rivalry':
      return (await listPlayers(reader))
        .filter(({ id }) => id !== ME)
        .map(({ id, name }) => ({ value: id, label: name }));
    case 'trophy':
      return latestTrophies(await earnedTrophies(reader)).map((trophy) => ({
        value: trophy.id,
        label: describeTrophy(trophy, t).name,
      }));
    case 'profile':
      return [];
  }
}

/** What a card can be about, the likeliest first. */
export async function subjectsOf(
  reader: Reader,
  kind: CardKind,
  language: Language,
): Promise<{ kind: CardKind; subjects: Subject[] }> {
  return { kind, subjects: (await everySubject(reader, kind, language)).slice(0, OFFERED.limit) };
}
