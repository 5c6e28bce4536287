import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './tokens';

/** A card over the screen, above the tabs, that blocks nothing around it. */
export function Floating({
  above = 68,
  children,
}: {
  above?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.place, { bottom: useSafeAreaInsets().bottom + above }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: space.s,
    pointerEvents: 'box-none',
  },
});
