import type { Language } from '@/domain/settings/settings';

export { common } from './common';
export { format } from './format';
export { games } from './games';
export { phone } from './phone';
export { photos } from './photos';
export { play } from './play';
export { players } from './players';
export { sessions } from './sessions';
export { shell } from './shell';
export { tools } from './tools';

export const language: Language = 'ru';
