import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { secondsLeft, type TurnTimer } from '@/domain/tools/turnTimer';
import { useT } from '@/i18n/useT';
import { claimZero } from '@/journal/tools/turns';
import { feel } from '@/platform/haptics';
import { frame, frames } from '@/ui/frame';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { colours, playerInks, sizes, space } from '@/ui/tokens';
import type { Sitter } from '../../players/usePlayers';
import { useCommand } from '../../shell/useCommand';
import { useNow } from '../../shell/useNow';
import { LargeName } from './LargeName';

const REDRAW_MS = 200;
/** Five figures as wide as they are tall, and some room at the sides. */
const FIGURES_ACROSS = 6;

export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface TurnFaceProps {
  timer: TurnTimer;
  /** Nobody is named at a table of one. */
  who?: Sitter;
  next?: Sitter;
  onPress: () => unknown;
}

/** One big button in the colour of whoever is to move. */
export function TurnFace({ timer, who, next, onPress }: TurnFaceProps): ReactNode {
  const words = useT().tools.turns;
  const run = useCommand();
  const { state } = timer.clock;
  const running = state === 'running';
  const left = secondsLeft(timer, useNow(running ? REDRAW_MS : null));
  const ranOut = running && left === 0;
  useEffect(() => {
    if (ranOut) void run(claimZero).then((claimed) => claimed?.value && feel('alarm'));
  }, [ranOut, run]);

  const width = Math.min(useWindowDimensions().width, sizes.column);
  const fontSize = 8 * Math.floor(width / FIGURES_ACROSS / 8);
  const lit = frame({ fill: playerInks[who?.colour ?? 'cream'], edge: colours.outline });
  const ink = left === 0 ? 'danger' : running ? 'onAmber' : 'text';
  const hints = { ready: words.tapToStart, paused: words.tapToResume };
  const hint = running || state === 'over' ? words.tapToPass(next?.name ?? null) : hints[state];
  return (
    <Tap label={null} testID="turn" onPress={onPress} style={styles.tap}>
      <View style={[left === 0 ? frames.danger : running ? lit : frames.timber, styles.face]}>
        <Text variant="heading" colour={ink} aria-live="polite">
          {left === 0 ? words.timeUp : words.turn(timer.turn)}
        </Text>
        {who && <LargeName name={who.name} colour={ink} />}
        <Text variant="giant" colour={ink} style={{ fontSize, lineHeight: fontSize * 1.25 }}>
          {minutesAndSeconds(left)}
        </Text>
        <View style={[styles.fuse, { borderColor: colours[ink] }]}>
          <View
            style={{ width: `${(100 * left) / timer.seconds}%`, backgroundColor: colours[ink] }}
          />
        </View>
        <Text variant="strong" colour={ink} align="center">
          {hint}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.m,
  },
  fuse: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: space.xl,
    padding: sizes.pixel,
    borderWidth: sizes.pixel,
  },
});
