import type { Language } from '@/domain/settings/settings';

export { about } from './about';
export { backup } from './backup';
export { common } from './common';
export { format } from './format';
export { games } from './games';
export { imports } from './imports';
export { phone } from './phone';
export { photos } from './photos';
export { play } from './play';
export { players } from './players';
export { progress } from './progress';
export { sessions } from './sessions';
export { shell } from './shell';
export { shop } from './shop';
export { species } from './species';
export { stats } from './stats';
export { tavern } from './tavern';
export { tools } from './tools';
export { trophyTexts } from './trophyTexts';
export { weather } from './weather';

export const language: Language = 'ru';
