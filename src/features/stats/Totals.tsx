import type { ReactNode } from 'react';
import { sumOf } from '@/domain/stats/timeline';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import type { PlayDay } from '@/journal/stats/timeStats';
import { Figure, Figures } from '@/ui/Figure';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface TotalsProps {
  days: PlayDay[];
  /** The time of the period before. */
  earlierMs: number;
  open: () => void;
}

export function Totals({ days, earlierMs, open }: TotalsProps): ReactNode {
  const t = useT();
  const { sessions, activeMs } = sumOf(days);
  const untimed = days.reduce((sum, day) => sum + day.untimed, 0);
  // Sessions that all lack a length took an unknown time, which is not none.
  const timeKnown = sessions === 0 || untimed < sessions;
  const gain = activeMs - earlierMs;
  const compared =
    Math.abs(gain) < MINUTE
      ? t.stats.same
      : t.stats.compared(t.format.duration(Math.abs(gain)), gain > 0);
  const remarks = [earlierMs > 0 && compared, untimed > 0 && t.stats.untimed(untimed)].filter(
    Boolean,
  );
  return (
    <Stack gap="xs">
      {timeKnown && (
        <Figure
          label={t.stats.played}
          value={t.format.duration(activeMs)}
          colour="amber"
          testID="total-time"
          onPress={open}
        />
      )}
      {sessions > 0 && (
        <Figures>
          <Figure label={t.stats.sessions} value={t.format.number(sessions)} onPress={open} />
          <Figure label={t.stats.playDays} value={t.format.number(days.length)} />
        </Figures>
      )}
      {timeKnown && remarks.length > 0 && (
        <Text variant="small" colour="muted" align="center">
          {remarks.join('\n')}
        </Text>
      )}
    </Stack>
  );
}
