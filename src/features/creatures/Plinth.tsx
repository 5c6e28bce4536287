import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colourOf } from '@/art/pixels';
import { roomInks } from '@/art/room/inks';
import { frame } from '@/ui/frame';
import { colours, space } from '@/ui/tokens';

/** A patch of the tavern's floor, on which sprites and silhouettes read well. */
export function Plinth({ tall, children }: { tall?: boolean; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.plinth, tall && styles.tall]}>
      <View style={styles.ledge} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plinth: {
    ...frame({ fill: colourOf('Q', roomInks), edge: colours.outline }),
    alignItems: 'center',
    padding: space.xs,
  },
  tall: { paddingTop: space.xxl + space.s, paddingBottom: space.m, paddingHorizontal: space.xxl },
  ledge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '22%',
    backgroundColor: colourOf('O', roomInks),
  },
});
