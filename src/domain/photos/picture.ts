export type PictureOrigin = 'screenshot' | 'gallery' | 'camera';

export const PICTURE_PATH = /^(pictures|covers)\/[\w-][\w.-]*$/;

/** The app's own scaled copy of a picture. Both paths are relative to the file store. */
export interface StoredPicture {
  path: string;
  thumbPath: string;
  width: number;
  height: number;
  /** When it was taken, if the picture says so. */
  takenAt: number | null;
  origin: PictureOrigin;
}
