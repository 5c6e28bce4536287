import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { frames } from '@/ui/frame';
import { Tap } from '@/ui/Tap';
import { StoredImage } from './StoredImage';

/** Square, and as wide as `size` or its parent. */
export function Thumbnail({
  path,
  label,
  size,
  onPress,
}: {
  path: string;
  label: string;
  size?: number;
  onPress: () => void;
}): ReactNode {
  return (
    <Tap label={label} testID="photo" onPress={onPress} style={{ width: size }}>
      <View style={[frames.timber, styles.square]}>
        <StoredImage path={path} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ square: { aspectRatio: 1 } });
