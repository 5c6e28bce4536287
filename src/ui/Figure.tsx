import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { frames } from './frame';
import { Inline } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, type Colour } from './tokens';

export interface FigureProps {
  value: string;
  label: string;
  colour?: Colour;
  onPress?: () => unknown;
  /** Goes on the value. */
  testID?: string;
}

/** A number with its name. */
export function Figure({
  value,
  label,
  colour = 'amberLight',
  onPress,
  testID,
}: FigureProps): ReactNode {
  const face = (
    <View style={[frames.panel, styles.face]}>
      <Text variant="display" colour={colour} align="center" testID={testID}>
        {value}
      </Text>
      <Text variant="small" colour="muted" align="center">
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Tap label={null} onPress={onPress} style={styles.figure}>
      {face}
    </Tap>
  ) : (
    <View style={styles.figure}>{face}</View>
  );
}

/** Figures side by side, as many to a line as fit. */
export function Figures({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap gap="xs" align="stretch">
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
  face: { flexGrow: 1, justifyContent: 'center', padding: space.s },
});
