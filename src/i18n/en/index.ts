import type { Language } from '@/domain/settings/settings';

export { common } from './common';
export { format } from './format';
export { shell } from './shell';

export const language: Language = 'en';
