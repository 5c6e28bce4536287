import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureProps } from './PictureProps';

/** Fills its parent. */
export function Picture({ uri, label, whole }: PictureProps): ReactNode {
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={uri}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit={whole ? 'contain' : 'cover'}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
