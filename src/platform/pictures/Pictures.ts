import type { PictureOrigin } from '@/domain/photos/picture';

/** A picture somewhere on the device, not yet copied into the app. */
export interface FoundPicture {
  uri: string;
  takenAt: number | null;
  origin: PictureOrigin;
}

/** Closing the picker without choosing is `picked` with no pictures. */
export type Picking =
  { kind: 'picked'; pictures: FoundPicture[] } | { kind: 'denied' } | { kind: 'failed' };

export interface ScaledPicture {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface Pictures {
  fromGallery(count: 'one' | 'many'): Promise<Picking>;
  fromCamera(): Promise<Picking>;
  /** Whether the system may close the app while a picker is open. */
  interruptible: boolean;
  /** What was picked while Android had closed the app to make room for the camera. Answers once. */
  interrupted(): Promise<FoundPicture[]>;
  /** An upright JPEG of the pixels alone, so without location, no longer than `longSide`. */
  scale(uri: string, longSide: number): Promise<ScaledPicture>;
}
