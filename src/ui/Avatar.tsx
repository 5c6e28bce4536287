import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayerColour } from '@/domain/players/player';
import { FRAME, frame } from './frame';
import { Text } from './Text';
import { colours, playerInks } from './tokens';

export interface AvatarProps {
  name: string;
  /** Null for a guest. */
  colour: PlayerColour | null;
  size?: number;
}

/** A player's token: their colour and initial. */
export function Avatar({ name, colour, size = 36 }: AvatarProps): ReactNode {
  const side = size - 2 * FRAME;
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        frame({ fill: colour ? playerInks[colour] : colours.raised, edge: colours.outline }),
        styles.token,
        { width: side, height: side },
      ]}
    >
      <Text
        allowFontScaling={false}
        colour={colour ? 'onAmber' : 'text'}
        style={{ fontSize: side * 0.7, lineHeight: side, fontWeight: '800' }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ token: { alignItems: 'center', justifyContent: 'center' } });
