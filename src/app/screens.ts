import { lazy, type ComponentType } from 'react';
import { GamesScreen } from '@/features/games/GamesScreen';
import { PlayScreen } from '@/features/play/PlayScreen';
import { MoreScreen } from '@/features/more/MoreScreen';
import { TavernScreen } from '@/features/tavern/TavernScreen';
import type { RouteName, ScreenProps } from '@/features/shell/routes';

type ScreenOf<Name extends RouteName> = ComponentType<ScreenProps<Name>>;

/** A screen whose code is loaded when it is first opened. */
function later<Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
): Module[Name] {
  return lazy(async () => ({ default: (await load())[name] as ComponentType })) as Module[Name];
}

export const screens: { [Name in RouteName]?: ScreenOf<Name> } = {
  tavern: TavernScreen,
  creature: later(() => import('@/features/creatures/CreatureScreen'), 'CreatureScreen'),
  bestiary: later(() => import('@/features/creatures/BestiaryScreen'), 'BestiaryScreen'),
  quests: later(() => import('@/features/quests/QuestsScreen'), 'QuestsScreen'),
  shop: later(() => import('@/features/shop/ShopScreen'), 'ShopScreen'),
  gold: later(() => import('@/features/shop/GoldScreen'), 'GoldScreen'),
  trophies: later(() => import('@/features/trophies/TrophiesScreen'), 'TrophiesScreen'),
  games: GamesScreen,
  newGame: later(() => import('@/features/games/GameFormScreens'), 'NewGameScreen'),
  game: later(() => import('@/features/games/GameScreen'), 'GameScreen'),
  editGame: later(() => import('@/features/games/GameFormScreens'), 'EditGameScreen'),
  play: PlayScreen,
  finish: later(() => import('@/features/sessions/FinishScreen'), 'FinishScreen'),
  log: later(() => import('@/features/sessions/DraftScreens'), 'LogScreen'),
  dice: later(() => import('@/features/tools/dice/DiceScreen'), 'DiceScreen'),
  firstPlayer: later(() => import('@/features/tools/turns/FirstPlayerScreen'), 'FirstPlayerScreen'),
  turnTimer: later(() => import('@/features/tools/turns/TurnTimerScreen'), 'TurnTimerScreen'),
  scoreSheet: later(() => import('@/features/tools/sheet/ScoreSheetScreen'), 'ScoreSheetScreen'),
  phoneGames: later(() => import('@/features/phoneGames/PhoneGamesScreen'), 'PhoneGamesScreen'),
  stats: later(() => import('@/features/stats/StatsScreen'), 'StatsScreen'),
  year: later(() => import('@/features/year/YearScreen'), 'YearScreen'),
  share: later(() => import('@/features/share/ShareScreen'), 'ShareScreen'),
  more: MoreScreen,
  about: later(() => import('@/features/about/AboutScreen'), 'AboutScreen'),
  journal: later(() => import('@/features/sessions/JournalScreen'), 'JournalScreen'),
  session: later(() => import('@/features/sessions/SessionScreen'), 'SessionScreen'),
  editSession: later(() => import('@/features/sessions/DraftScreens'), 'EditSessionScreen'),
  players: later(() => import('@/features/players/PlayersScreen'), 'PlayersScreen'),
  player: later(() => import('@/features/players/PlayerScreen'), 'PlayerScreen'),
  album: later(() => import('@/features/photos/AlbumScreen'), 'AlbumScreen'),
  import: later(() => import('@/features/imports/ImportScreen'), 'ImportScreen'),
  settings: later(() => import('@/features/settings/SettingsScreen'), 'SettingsScreen'),
};
