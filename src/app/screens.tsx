import type { ComponentType } from 'react';
import { later, type Later } from '@/features/shell/later';
import type { RouteName, ScreenProps } from '@/features/shell/routes';
import { TavernScreen } from '@/features/tavern/TavernScreen';
import { Loading } from '@/ui/states';

function screen<Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
): Module[Name] {
  return later(async () => (await load())[name] as ComponentType, <Loading />) as Module[Name];
}

/** Only the tavern is needed to launch. */
export const screens: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  tavern: TavernScreen,
  creature: screen(() => import('@/features/creatures/CreatureScreen'), 'CreatureScreen'),
  bestiary: screen(() => import('@/features/creatures/BestiaryScreen'), 'BestiaryScreen'),
  quests: screen(() => import('@/features/quests/QuestsScreen'), 'QuestsScreen'),
  shop: screen(() => import('@/features/shop/ShopScreen'), 'ShopScreen'),
  gold: screen(() => import('@/features/shop/GoldScreen'), 'GoldScreen'),
  trophies: screen(() => import('@/features/trophies/TrophiesScreen'), 'TrophiesScreen'),
  games: screen(() => import('@/features/games/screens'), 'GamesScreen'),
  newGame: screen(() => import('@/features/games/screens'), 'NewGameScreen'),
  game: screen(() => import('@/features/games/screens'), 'GameScreen'),
  editGame: screen(() => import('@/features/games/screens'), 'EditGameScreen'),
  play: screen(() => import('@/features/play/PlayScreen'), 'PlayScreen'),
  finish: screen(() => import('@/features/sessions/FinishScreen'), 'FinishScreen'),
  log: screen(() => import('@/features/sessions/DraftScreens'), 'LogScreen'),
  dice: screen(() => import('@/features/tools/dice/DiceScreen'), 'DiceScreen'),
  firstPlayer: screen(
    () => import('@/features/tools/turns/FirstPlayerScreen'),
    'FirstPlayerScreen',
  ),
  turnTimer: screen(() => import('@/features/tools/turns/TurnTimerScreen'), 'TurnTimerScreen'),
  scoreSheet: screen(() => import('@/features/tools/sheet/ScoreSheetScreen'), 'ScoreSheetScreen'),
  phoneGames: screen(() => import('@/features/phoneGames/PhoneGamesScreen'), 'PhoneGamesScreen'),
  stats: screen(() => import('@/features/stats/StatsScreen'), 'StatsScreen'),
  year: screen(() => import('@/features/year/YearScreen'), 'YearScreen'),
  share: screen(() => import('@/features/share/ShareScreen'), 'ShareScreen'),
  more: screen(() => import('@/features/more/MoreScreen'), 'MoreScreen'),
  about: screen(() => import('@/features/about/AboutScreen'), 'AboutScreen'),
  journal: screen(() => import('@/features/sessions/JournalScreen'), 'JournalScreen'),
  session: screen(() => import('@/features/sessions/SessionScreen'), 'SessionScreen'),
  editSession: screen(() => import('@/features/sessions/DraftScreens'), 'EditSessionScreen'),
  players: screen(() => import('@/features/players/PlayersScreen'), 'PlayersScreen'),
  player: screen(() => import('@/features/players/PlayerScreen'), 'PlayerScreen'),
  album: screen(() => import('@/features/photos/AlbumScreen'), 'AlbumScreen'),
  import: screen(() => import('@/features/imports/ImportScreen'), 'ImportScreen'),
  settings: screen(() => import('@/features/settings/SettingsScreen'), 'SettingsScreen'),
};

/** These bring large libraries, which most visits never need. */
const heavy: readonly string[] = ['share', 'import'] satisfies RouteName[];

/** Loads the other screens one by one, so that each opens at once. */
export async function preloadScreens(): Promise<void> {
  for (const [name, component] of Object.entries(screens)) {
    if ('preload' in component && !heavy.includes(name))
      await (component as Later<never>).preload();
  }
}
