import { useMemo, type ReactNode } from 'react';
import { axes } from '@/domain/stats/profile';
import { useT } from '@/i18n/useT';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Chart } from './charts/Chart';
import { starOption } from './charts/options';
import { useProfile } from './useProfile';
import type { StatsView } from './view';

export function ProfileStar(view: StatsView): ReactNode {
  const t = useT();
  const profile = useProfile(view);
  const option = useMemo(
    () =>
      profile &&
      starOption(axes.map((axis) => ({ label: t.stats.axes[axis], value: profile[axis] }))),
    [profile, t],
  );
  if (!profile || !option) return null;
  return (
    <Chart
      title={t.stats.profile}
      option={option}
      height={250}
      lines={() =>
        axes.map((axis) => ({
          name: t.stats.axes[axis],
          detail: t.progress.outOf(profile[axis], 100),
        }))
      }
    >
      <Stack gap="none">
        {axes.map((axis) => (
          <Row
            key={axis}
            title={t.stats.axes[axis]}
            detail={t.stats.axisHints[axis]}
            trail={
              <Text variant="display" colour="amberLight">
                {profile[axis]}
              </Text>
            }
          />
        ))}
      </Stack>
    </Chart>
  );
}
