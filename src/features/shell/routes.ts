import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { SessionFilter } from '@/journal/sessions/sessionFilter';

export const tabs = ['tavern', 'games', 'play', 'stats', 'more'] as const;
export type Tab = (typeof tabs)[number];

/** Every screen and what it is opened with. Values come from links too, so they are all text. */
export type Routes = {
  tavern: undefined;
  creature: { id: SpeciesId };
  bestiary: undefined;
  quests: undefined;
  shop: undefined;
  gold: undefined;
  trophies: undefined;
  games: undefined;
  newGame: undefined;
  game: { id: string };
  editGame: { id: string; lookUp?: 'now' };
  play: undefined;
  finish: { then?: 'restart' } | undefined;
  log: { game?: string; like?: string; from?: 'sheet' } | undefined;
  dice: undefined;
  firstPlayer: undefined;
  turnTimer: undefined;
  scoreSheet: undefined;
  phoneGames: undefined;
  stats: { period?: 'all' } | undefined;
  year: { year?: string } | undefined;
  share: { card?: string; subject?: string } | undefined;
  more: undefined;
  journal: SessionFilter | undefined;
  session: { id: string };
  editSession: { id: string };
  players: undefined;
  player: { id: string };
  album: { game?: string } | undefined;
  import: undefined;
  settings: { section?: 'backup' } | undefined;
  about: undefined;
};

export type RouteName = keyof Routes;

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

/** Each screen's link, by the tab under which the link opens it. Users bookmark these. */
export const links = {
  tavern: {
    tavern: 'tavern',
    creature: 'creatures/:id',
    bestiary: 'bestiary',
    quests: 'quests',
    shop: 'shop',
    gold: 'gold',
  },
  games: { games: 'games', newGame: 'games/new', game: 'games/:id', editGame: 'games/:id/edit' },
  play: {
    play: 'play',
    finish: 'play/finish',
    log: 'play/log',
    dice: 'play/dice',
    firstPlayer: 'play/first-player',
    turnTimer: 'play/turn-timer',
    scoreSheet: 'play/score-sheet',
    phoneGames: 'play/phone-games',
  },
  stats: { stats: 'stats', year: 'year/:year?', share: 'share' },
  more: {
    more: 'more',
    journal: 'journal',
    session: 'journal/:id',
    editSession: 'journal/:id/edit',
    players: 'players',
    player: 'players/:id',
    album: 'album',
    trophies: 'trophies',
    import: 'import',
    settings: 'settings',
    about: 'about',
  },
} satisfies Record<Tab, Partial<Record<RouteName, string>>>;

export function isTab(name: string): name is Tab {
  return name in links;
}

/** The name of the stack that has this tab's screen at its bottom. */
export function stackOf(tab: Tab): string {
  return `${tab}Tab`;
}
