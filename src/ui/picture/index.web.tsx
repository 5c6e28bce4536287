import type { ReactNode } from 'react';
import type { PictureProps } from './PictureProps';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** A plain element, since expo-image measures each of its own, which lays the page out again. */
export function Picture({ uri, label = '', whole }: PictureProps): ReactNode {
  return (
    uri && (
      <img
        key={uri}
        src={uri}
        alt={label}
        draggable={false}
        style={{ ...FILL, objectFit: whole ? 'contain' : 'cover' }}
      />
    )
  );
}
