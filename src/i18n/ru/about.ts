import type { Dictionary } from '../dictionary';

export const about: Dictionary['about'] = {
  text: 'Свободный дневник для любых игр под лицензией MIT. Здесь нет аккаунта, рекламы и аналитики, а записи остаются на этом устройстве.',
  version: (version) => `Версия ${version}`,
  credits: 'Благодарности',
  uses: {
    wikidata: 'Сведения об играх',
    wikipedia: 'Обложки найденных вами игр',
    geonames: 'Города',
    dwd: 'Типичная погода, значения усреднены',
    openMeteo: 'Текущая погода, если она включена',
    fonts: 'Пиксельные шрифты',
  },
};
