// Loaded as one, so that a browser which shows the shelf can add a game after losing its network.
export { EditGameScreen, NewGameScreen } from './GameFormScreens';
export { GameScreen } from './GameScreen';
export { GamesScreen } from './GamesScreen';
