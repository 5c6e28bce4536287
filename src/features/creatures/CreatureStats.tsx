import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { statNames, type Stats } from '@/domain/creatures/growth';
import { useT } from '@/i18n/useT';
import { Inline, Panel, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

/** Stats have no ceiling, so the bars are scaled to the next ten above the best. */
export function CreatureStats({ stats }: { stats: Stats }): ReactNode {
  const t = useT();
  const best = Math.max(...Object.values(stats));
  const max = Math.floor(best / 10) * 10 + 10;
  return (
    <Panel>
      {statNames.map((stat) => (
        <Inline key={stat} testID={`stat-${stat}`}>
          <Text variant="small" style={styles.name}>
            {t.tavern.stats[stat]}
          </Text>
          <Stack fill aria-hidden>
            <ProgressBar label={t.tavern.stats[stat]} value={stats[stat]} max={max} colour="info" />
          </Stack>
          <Text variant="button" colour="amberLight" align="right" style={styles.value}>
            {stats[stat]}
          </Text>
        </Inline>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ name: { minWidth: '38%' }, value: { minWidth: 28 } });
