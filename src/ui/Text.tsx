import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { enlarged, mostGrowth } from './enlarged';
import { styleFor } from './styleFor';
import { crampedFill, useTextRoom } from './TextRoom';
import { colours, fonts, type Colour } from './tokens';

const variants = StyleSheet.create({
  /** Clocks and scores that are read from across a table. */
  giant: { fontFamily: fonts.display, fontSize: 32, lineHeight: 44 },
  /** A few words at most: the face is very wide. */
  display: { fontFamily: fonts.display, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: fonts.label, fontSize: 24, lineHeight: 28 },
  button: { fontFamily: fonts.label, fontSize: 20, lineHeight: 22 },
  label: { fontFamily: fonts.label, fontSize: 16, lineHeight: 18 },
  /** The system's face, for whatever the user wrote and anything long. */
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
});

type Variant = keyof typeof variants;

/** These letters are twice as wide as the others, so they are large already. */
const wideFaceGrowth: Partial<Record<Variant, number>> = { giant: 1, display: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  colour?: Colour;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of its row, and wraps. */
  fill?: boolean;
}

const look = styleFor((colour: Colour, textAlign: TextProps['align']) => ({
  color: colours[colour],
  textAlign,
  flexShrink: 1,
  // On the web a text is otherwise never narrower than its longest word.
  minWidth: 0,
  maxWidth: '100%' as const,
}));

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  fill,
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = wideFaceGrowth[variant],
  ...props
}: TextProps): ReactNode {
  const { fontSize = variants[variant].fontSize, lineHeight = variants[variant].lineHeight } =
    StyleSheet.flatten(style) ?? {};
  const room = useTextRoom();
  const most = allowFontScaling
    ? Math.min(room.most, maxFontSizeMultiplier ?? mostGrowth(fontSize))
    : 1;
  return (
    <NativeText
      // Android would enlarge the lines' height past any limit.
      allowFontScaling={most > 1}
      maxFontSizeMultiplier={most}
      {...props}
      style={[
        variants[variant],
        look(colour, align),
        fill && (room.cramped ? crampedFill : styles.fill),
        style,
        enlarged({ fontSize, lineHeight }, most),
      ]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
