import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, type Ink } from '@/art/palette';
import { STARTER } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { Emblem } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { CreatureSprite } from '../creatures/CreatureSprite';

/** In points. The picture is three times as large. */
export const CARD = { width: 360, height: 450 };

export interface CardProps {
  /** An id, or a day of the period. */
  subject: string;
  showNote: boolean;
  hideNames: boolean;
}

/** Text in one of the art's inks, which keeps its size whatever the system's text size is. */
export function Inked({
  ink,
  size,
  style,
  ...text
}: TextProps & { ink: Ink; size?: number }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      {...text}
      style={[
        { color: palette[ink], flexShrink: 0 },
        size ? { fontSize: size, lineHeight: size * 1.25 } : null,
        style,
      ]}
    />
  );
}

/** A flat box with a plain edge. Shadows, and so our frames, do not survive being captured. */
export function plate(fill: Ink, edge?: Ink): ViewStyle {
  return {
    backgroundColor: palette[fill],
    ...(edge && { borderWidth: 4, borderColor: palette[edge] }),
  };
}

export function CardFigures({
  figures,
  ink,
  faint,
}: {
  figures: [value: string, label: string][];
  ink: Ink;
  faint: Ink;
}): ReactNode {
  return (
    <Inline justify="space-around" align="flex-start" style={{ alignSelf: 'stretch' }}>
      {figures.map(([value, label]) => (
        <Stack key={label} gap="none" align="center">
          <Inked variant="heading" ink={ink}>
            {value}
          </Inked>
          <Inked variant="small" ink={faint}>
            {label}
          </Inked>
        </Stack>
      ))}
    </Inline>
  );
}

export function Card({
  ground,
  mark,
  backdrop,
  children,
}: {
  ground: Ink;
  mark: Ink;
  backdrop?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View testID="card" style={[styles.card, plate(ground)]}>
      <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      <Stack fill justify="space-between" style={styles.content}>
        {children}
      </Stack>
      <Inline gap="xs" justify="center" style={styles.mark}>
        <Emblem name="tavern" scale={1} />
        <Inked variant="label" ink={mark}>
          {useT().common.appName}
        </Inked>
      </Inline>
    </View>
  );
}

/** For a card that the journal has no subject for yet. */
export function BlankCard(): ReactNode {
  return (
    <Card ground="6" mark="9">
      <Stack fill align="center" justify="center" gap="l">
        <CreatureSprite still species={STARTER} stage={1} scale={6} />
        <Inked variant="heading" ink="z" align="center">
          {useT().stats.cards.blank}
        </Inked>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD, overflow: 'hidden' },
  content: { padding: space.l, paddingBottom: 0 },
  mark: { height: 34 },
});
