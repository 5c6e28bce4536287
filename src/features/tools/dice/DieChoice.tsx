import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dieGrid } from '@/art/dice/die';
import { dieSides, type Dice } from '@/domain/tools/dice';
import { useT } from '@/i18n/useT';
import { arrowsMoveFocus } from '@/platform/keys';
import { frames } from '@/ui/frame';
import { Inline, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { sizes } from '@/ui/tokens';

/** All seven dice in one row. */
export function DieChoice({
  value,
  onChange,
}: {
  value: Dice['sides'];
  onChange: (sides: Dice['sides']) => void;
}): ReactNode {
  return (
    <Inline
      {...arrowsMoveFocus}
      wrap
      role="radiogroup"
      aria-label={useT().tools.dice.die}
      gap="none"
      style={styles.row}
    >
      {dieSides.map((sides) => (
        <Tap
          key={sides}
          role="radio"
          label={`d${sides}`}
          aria-checked={sides === value}
          onPress={() => onChange(sides)}
          style={styles.die}
        >
          <Stack
            align="center"
            gap="none"
            style={[sides === value ? frames.amber : frames.panel, styles.face]}
          >
            <PixelArt grid={dieGrid(sides)} scale={0.75} />
            <Text variant="small" colour={sides === value ? 'onAmber' : 'text'}>
              d{sides}
            </Text>
          </Stack>
        </Tap>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // At 320 points seven touch targets need a little of the screen's padding.
  row: { width: '100%', minWidth: dieSides.length * sizes.touch, alignSelf: 'center' },
  die: { flexGrow: 1 },
  face: { paddingTop: sizes.pixel },
});
