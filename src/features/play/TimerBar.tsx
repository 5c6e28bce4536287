import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRunning } from '@/domain/sessions/timer';
import { useT } from '@/i18n/useT';
import { getTimer } from '@/journal/timer/storedTimer';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { colours, sizes, space } from '@/ui/tokens';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { Stopwatch } from './Stopwatch';

/** Keeps a timer in sight beside the tabs, and leads back to it. */
export function TimerBar(): ReactNode {
  const t = useT();
  const go = useGo();
  const timer = useRead(getTimer);
  if (!timer) return null;
  const icon = timer.finishedAt !== null ? 'edit' : isRunning(timer) ? 'play' : 'pause';
  return (
    <Tap
      label={t.play.openTimer(timer.game.title)}
      onPress={() => go.to('play')}
      style={styles.bar}
    >
      <Inline>
        <Icon name={icon} colour="amber" scale={1.5} />
        <Text variant="strong" numberOfLines={1} fill>
          {timer.game.title}
        </Text>
        <Stopwatch timer={timer} variant="heading" />
      </Inline>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.m,
    backgroundColor: colours.panel,
    borderTopWidth: sizes.pixel,
    borderColor: colours.amberDeep,
  },
});
