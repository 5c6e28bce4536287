/** `limited` shows only the images that the user picked out, so later screenshots are unseen. */
export type ImageAccess = 'all' | 'limited' | 'askable' | 'denied';

export interface DeviceImage {
  /** A `content://` or `ph://` address, which can be shown and copied. */
  uri: string;
  takenAt: number;
  isScreenshot: boolean;
}

/** The phone's own photo library, read only. */
export interface DeviceImages {
  access(): Promise<ImageAccess>;
  askAccess(): Promise<void>;
  /** Screenshots first, each kind in the order taken. */
  takenBetween(from: number, to: number): Promise<DeviceImage[]>;
}
