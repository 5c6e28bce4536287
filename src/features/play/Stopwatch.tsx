import type { ReactNode } from 'react';
import { activeMs, isRunning, type Timer } from '@/domain/sessions/timer';
import { useT } from '@/i18n/useT';
import { Text, type TextProps } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useNow } from '../shell/useNow';

const TICK_MS = 250;
/** From ten hours on, the giant digits no longer fit a small phone. */
const MOST_GIANT_SIGNS = 7;

/** The only thing that a tick redraws. */
export function Stopwatch({
  timer,
  variant,
}: { timer: Timer } & Pick<TextProps, 'variant'>): ReactNode {
  const t = useT();
  const running = isRunning(timer);
  const now = useNow(running ? TICK_MS : null);
  const time = t.format.stopwatch(activeMs(timer, now));
  const long = variant === 'giant' && time.length > MOST_GIANT_SIGNS;
  return (
    <Text
      role="timer"
      variant={variant}
      colour={running ? 'amber' : 'muted'}
      numberOfLines={1}
      style={[{ flexShrink: 0 }, long && { fontSize: space.xl }]}
    >
      {time}
    </Text>
  );
}
