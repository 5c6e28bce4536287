import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { dieGrid } from '@/art/dice/die';
import { DIE_SIZE } from '@/art/dice/shapes';
import { naturals, notation, rollTotal, type Dice, type Roll } from '@/domain/tools/dice';
import { useT } from '@/i18n/useT';
import { Inline, Panel } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { Text } from '@/ui/Text';
import { sizes, space } from '@/ui/tokens';
import { useShortScreen } from '../useShortScreen';

const FELT_HEIGHT = { usual: 160, short: 96 };
/** The screen's padding and the frames on both sides. */
const AROUND_FELT = 48;
const HOPS = [-12, 4, -8, 8, -4, 0];

/** The largest scale in whole device pixels at which the dice fit, in one row or two. */
function scaleFor(count: number, width: number, height: number): number {
  const inRows = (rows: number): number =>
    Math.min(width / Math.ceil(count / rows), height / rows) / DIE_SIZE;
  return Math.floor(PixelRatio.get() * Math.max(inRows(1), inRows(2))) / PixelRatio.get();
}

/** Quarter turns only, which keep the pixels square. */
function tumbled(frame: number, die: number): ViewStyle {
  const hop = (offset: number): number => HOPS[(frame + die + offset) % HOPS.length] ?? 0;
  const rotate = `${(die % 2 ? -90 : 90) * (frame + die)}deg`;
  return { transform: [{ translateY: hop(0) }, { translateX: hop(3) / 2 }, { rotate }] };
}

interface DiceTrayProps {
  dice: Dice;
  /** What the dice show. Null leaves them blank. */
  roll: Roll | null;
  /** Above zero while they tumble. */
  frame: number;
}

export function DiceTray({ dice, roll, frame }: DiceTrayProps): ReactNode {
  const words = useT().tools.dice;
  const width = Math.min(useWindowDimensions().width, sizes.column) - AROUND_FELT;
  const height = FELT_HEIGHT[useShortScreen() ? 'short' : 'usual'];
  const scale = scaleFor(dice.count, width, height);
  const side = scale * DIE_SIZE;
  const perRow = dice.count * side > width ? Math.ceil(dice.count / 2) : dice.count;
  const lucky = roll !== null && naturals(roll, 20) > 0;
  const unlucky = roll !== null && naturals(roll, 1) > 0;
  return (
    <Panel look={lucky ? 'lit' : 'timber'} align="center" gap="xs" style={styles.tray}>
      <Inline
        wrap
        gap="none"
        justify="center"
        style={[styles.felt, { height, width: Math.ceil(perRow * side) + sizes.pixel }]}
      >
        {Array.from({ length: dice.count }, (_, die) => (
          <View key={die} style={frame > 0 && tumbled(frame, die)}>
            <PixelArt grid={dieGrid(dice.sides, roll?.values[die])} scale={scale} />
          </View>
        ))}
      </Inline>
      <View aria-live="polite">
        <Text
          variant="giant"
          align="center"
          colour={roll ? 'amberLight' : 'hint'}
          style={styles.total}
        >
          {roll ? rollTotal(roll) : '?'}
        </Text>
        <Text
          variant="button"
          align="center"
          colour={lucky ? 'good' : unlucky ? 'danger' : 'muted'}
        >
          {lucky ? words.natural20 : unlucky ? words.natural1 : notation(dice)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: 0 },
  felt: { alignContent: 'center' },
  total: { fontSize: 48, lineHeight: 52, paddingTop: space.s },
});
