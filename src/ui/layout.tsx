import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { frames, type FrameName } from './frame';
import { styleFor } from './styleFor';
import { crampedFill, useTextRoom } from './TextRoom';
import { sizes, space, type Space } from './tokens';

export interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  fill?: boolean;
}

const box = styleFor(
  (gap: Space | 'none', alignItems: BoxProps['align'], justifyContent: BoxProps['justify']) => ({
    gap: gap === 'none' ? 0 : space[gap],
    alignItems,
    justifyContent,
  }),
);

/** One under another. */
export function Stack({ gap = 's', align, justify, fill, style, ...props }: BoxProps): ReactNode {
  const filling = useTextRoom().cramped ? crampedFill : styles.fill;
  return <View {...props} style={[box(gap, align, justify), fill && filling, style]} />;
}

/** Side by side. Large text makes it wrap, unless `wrap` is false. */
export function Inline({ wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactNode {
  const { cramped } = useTextRoom();
  return (
    <Stack
      align="center"
      {...props}
      style={[styles.inline, (wrap ?? cramped) && styles.wrap, style]}
    />
  );
}

/** A stack in a pixel frame. */
export function Panel({
  look = 'panel',
  style,
  ...props
}: BoxProps & { look?: FrameName }): ReactNode {
  return <Stack {...props} style={[frames[look], styles.panel, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  panel: { paddingHorizontal: space.m, paddingVertical: space.s + sizes.pixel },
});

/** Keeps content to a readable width, in the middle of a wide window. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} satisfies ViewStyle;
