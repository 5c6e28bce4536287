import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { enlarged } from './enlarged';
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

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of its row, and wraps. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  fill,
  style,
  maxFontSizeMultiplier: most = variant === 'giant' ? 1 : 2,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      {...props}
      style={[
        variants[variant],
        enlarged(variants[variant], most ?? undefined),
        styles.text,
        fill && styles.fill,
        { color: colours[colour], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, fill: { flex: 1 } });
