import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/art/icons';
import { frames } from './frame';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { sizes, space, type Colour } from './tokens';

const looks = {
  /** The one main action of a screen. */
  primary: { frame: frames.amber, ink: 'onAmber' },
  plain: { frame: frames.raised, ink: 'text' },
  danger: { frame: frames.danger, ink: 'danger' },
  quiet: { frame: null, ink: 'amber' },
} as const;

interface Pressed {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  testID?: string;
}

export interface ButtonProps extends Pressed {
  look?: keyof typeof looks;
  icon?: IconName;
  big?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({ look = 'plain', icon, big, fill, ...tap }: ButtonProps): ReactNode {
  const { frame, ink } = looks[look];
  return (
    <Tap {...tap} style={[styles.tap, fill && styles.fill]}>
      <View style={[frame, styles.face, big && styles.big]}>
        {icon && <Icon name={icon} colour={ink} scale={big ? 2 : 1.5} />}
        <Text variant={big ? 'heading' : 'button'} colour={ink} align="center">
          {tap.label}
        </Text>
      </View>
    </Tap>
  );
}

export interface IconButtonProps extends Pressed {
  icon: IconName;
  colour?: Colour;
  framed?: boolean;
}

export function IconButton({ icon, colour, framed, ...tap }: IconButtonProps): ReactNode {
  return (
    <Tap {...tap}>
      <View style={[framed && frames.raised, styles.icon]}>
        <Icon name={icon} colour={colour} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: { maxWidth: '100%' },
  fill: { flexGrow: 1, flexShrink: 1 },
  face: {
    flexGrow: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: sizes.pixel,
  },
  big: { minHeight: 60 },
  icon: { minWidth: 36, minHeight: 36, alignItems: 'center', justifyContent: 'center' },
});
