import type { ReactNode } from 'react';
import { badgeGrid } from '@/art/badges';
import type { EmblemName } from '@/art/emblems';
import type { LadderId, SecretId, Trophy } from '@/domain/trophies/trophies';
import type { Dictionary } from '@/i18n/dictionary';
import { PixelArt } from '@/ui/PixelArt';

// prettier-ignore
const motifs: Record<LadderId, EmblemName> & Partial<Record<SecretId, EmblemName>> = {
  sessions: 'journal', hours: 'play', games: 'games', genres: 'more', days: 'sunrise', weeks: 'quests', kinds: 'games',
  platforms: 'video', mostPlays: 'fire', mostHours: 'play', comebacks: 'import', wins: 'win', company: 'tavern',
  players: 'players', bestFriend: 'mood5', losses: 'loss', coopWins: 'players', teams: 'draw', notes: 'journal',
  photos: 'album', moments: 'moment', bosses: 'boss', moods: 'mood4', library: 'games', finished: 'credits', rated: 'xp',
  video: 'video', board: 'board', card: 'card', ttrpg: 'ttrpg', phone: 'phone',
  action: 'fire', adventure: 'chapter', rpg: 'ttrpg', strategy: 'board', roguelike: 'boss', cards: 'card',
  platformer: 'coin', puzzle: 'settings', simulation: 'shop', shooter: 'moment', fighting: 'draw', racing: 'turnTimer',
  sports: 'trophy', horror: 'mood1', survival: 'food', sandbox: 'weather', music: 'xp', party: 'tavern', casual: 'tea',
  coop: 'players', dice: 'dice', rolls: 'dice', firstPlayer: 'firstPlayer', turns: 'turnTimer', sheets: 'scoreSheet',
  residents: 'bestiary', topLevel: 'xp', cosmetics: 'shop', quests: 'quests', breaks: 'tea', gold: 'coin', seasonLevels: 'weather',
  natural20: 'ttrpg', natural1: 'ttrpg', cardShared: 'share', backupMade: 'backup', draw: 'draw', dawn: 'sunrise',
  lunch: 'food', oneMinute: 'turnTimer', happyMonday: 'mood5', happyLoss: 'mood5', sadWin: 'mood2', byOnePoint: 'scoreSheet',
  eightSeats: 'players', longNote: 'journal', fullPage: 'album', credits: 'credits', complete: 'complete', seated: 'fire',
};

export function TrophyBadge({
  trophy,
  earned = true,
  scale = 2,
}: {
  trophy: Trophy;
  earned?: boolean;
  scale?: number;
}): ReactNode {
  const motif = motifs['ladder' in trophy ? trophy.ladder : trophy.secret] ?? 'moment';
  return <PixelArt grid={badgeGrid(earned ? trophy.tier : 'unearned', motif)} scale={scale} />;
}

export function describeTrophy(
  trophy: Trophy,
  { trophyTexts }: Dictionary,
): { name: string; goal: string } {
  if ('secret' in trophy) return trophyTexts.secrets[trophy.secret];
  const { names, goal } = trophyTexts.ladders[trophy.ladder];
  return { name: names[trophy.rung] ?? '', goal: goal(trophy.target) };
}
