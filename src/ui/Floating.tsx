import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './tokens';

export interface FloatingProps {
  /** Points to leave free at the bottom. */
  above?: number;
  atTop?: boolean;
  children: ReactNode;
}

/** A card over the screen that blocks nothing around it, and scrolls if large text makes it too tall. */
export function Floating({ above = 68, atTop, children }: FloatingProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.place, !atTop && styles.low, { top: top + space.xs, bottom: bottom + above }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.card}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  low: { justifyContent: 'flex-end' },
  card: { flexGrow: 0, width: '100%', maxWidth: 424 },
});
