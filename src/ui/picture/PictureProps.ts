export interface PictureProps {
  /** Nothing is shown until it is known. */
  uri: string | undefined;
  /** Without one it is decoration, and screen readers skip it. */
  label?: string;
  /** By default it is cropped to cover its parent. */
  whole?: boolean;
}
