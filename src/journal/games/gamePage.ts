import type { Genre } from '@/domain/games/genres';
import type { Reader } from '../journal';
import { listPhotos, type AlbumPhoto } from '../photos/album';
import { findGame, type Game } from './gameChoices';
import { gameRecord, type GameRecord } from './gameRecord';
import { tagsOf } from './library';

/** All that stands above a game's sessions. */
export interface GamePage {
  game: Game & { genres: Genre[] };
  record: GameRecord;
  tags: string[];
  /** The latest few. */
  photos: AlbumPhoto[];
}

export async function gamePage(reader: Reader, id: string): Promise<GamePage | null> {
  const [game, record, tags, photos] = await Promise.all([
    findGame(reader, id),
    gameRecord(reader, id),
    tagsOf(reader, id),
    listPhotos(reader, id, { offset: 0, limit: 3 }),
  ]);
  return game && { game, record, tags, photos };
}
