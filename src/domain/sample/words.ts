import type { Language } from '../settings/settings';

export interface SampleWords {
  /** A title is one of each. */
  titleStarts: string[];
  titleEnds: string[];
  names: string[];
  notes: string[];
  places: string[];
}

const list = (text: string): string[] => text.split('|');

/** The made-up words of the sample journal. */
export const sampleWords: Record<Language, SampleWords> = {
  en: {
    titleStarts: list(
      'Harbor|Ember|Moth|Salt|Lantern|Copper|Winter|Thistle|Comet|Paper|Hollow|River|Clockwork',
    ),
    titleEnds: list('Lights|Road|Tower|Traders|Watch|Crown|Orchard|Knights|Rally|Kingdoms|Depths'),
    names: list('Ann|Bob|Mira|Tom|Zoe|Ivan|Kate|Leo'),
    notes: list(
      'Decided on the very last turn.|Found the hidden door behind the library.|We read the rules wrong for an hour, and loved it.|One more try turned into seven.|The plan worked, to everyone’s surprise.|Rain outside, tea inside.',
    ),
    places: list('Home|The kitchen table|The club'),
  },
  ru: {
    titleStarts: list(
      'Огни|Дорога|Башня|Купцы|Стража|Корона|Сады|Рыцари|Гонки|Тайны|Хроники|Песнь|Легенды',
    ),
    titleEnds: list(
      'гавани|севера|мотыльков|пустыни|маяка|зимы|кометы|долины|глубин|часовщика|леса',
    ),
    names: list('Аня|Боря|Мира|Тимур|Зоя|Иван|Катя|Лёва'),
    notes: list(
      'Всё решил последний ход.|За библиотекой нашлась потайная дверь.|Час играли не по правилам, и было отлично.|«Ещё одна попытка» растянулась на семь.|План сработал, к общему удивлению.|За окном дождь, на столе чай.',
    ),
    places: list('Дома|На кухне|В клубе'),
  },
};
