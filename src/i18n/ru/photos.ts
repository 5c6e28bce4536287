import type { Dictionary } from '../dictionary';

export const photos: Dictionary['photos'] = {
  photos: 'Фото',
  gallery: 'Галерея',
  camera: 'Камера',
  adding: 'Добавляем…',
  photo: (number) => `Фото ${number}`,
  previous: 'Предыдущее фото',
  next: 'Следующее фото',
  openSession: 'Открыть сессию',
  openGame: 'Открыть игру',
  deleted: 'Фото удалено',
  denied: 'У приложения нет на это разрешения. Его можно дать в настройках системы.',
  failed: 'Не удалось открыть изображение.',
  unreadable: (cause) => `Не удалось добавить изображение. ${cause}`,
  notAPicture: 'Возможно, файл повреждён или устройство не читает такой формат.',
  empty: {
    title: 'Снимков пока нет',
    text: 'Здесь соберутся фото и скриншоты из ваших сессий и игр.',
  },
};
