import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { STARTER } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { greet } from '@/journal/creatures/news';
import type { Resident } from '@/journal/creatures/residents';
import { Button, IconButton } from '@/ui/Button';
import { Inline, Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { sizes, space } from '@/ui/tokens';
import { useSample } from '../shell/sample';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { newcomers } from './whereabouts';

/** A newcomer at the door or, until something is played, the starter's welcome. It blocks nothing. */
export function Greeting({
  residents,
  gold,
}: {
  residents: readonly Resident[];
  gold: number;
}): ReactNode {
  const t = useT();
  const run = useCommand();
  const go = useGo();
  const sample = useSample();
  // On a short screen the card says less, or it would cover the creature that it is about.
  const roomy = useWindowDimensions().height >= sizes.roomy;
  const waiting = residents.filter((it) => !it.greeted).map((it) => it.speciesId);
  const [first, ...others] = newcomers(residents);
  const hasPlayed = gold > 0 || residents.some(({ xp }) => xp > 0);
  if (waiting.length === 0 || (!first && hasPlayed)) return null;
  const { welcome, arrival } = t.tavern;
  const { name, story } = t.species[first?.speciesId ?? STARTER];
  return (
    <Panel look="timber" gap="xs" testID={first ? 'arrival' : 'welcome'} style={styles.card}>
      <Inline>
        <Text variant="button" colour="amber" role="heading" aria-level={2} fill>
          {first ? arrival.title(name) : welcome.title}
        </Text>
        <IconButton
          icon="close"
          colour="muted"
          label={others.length > 0 ? arrival.letAllIn : t.common.close}
          onPress={() => run(greet, waiting)}
        />
      </Inline>
      {roomy && <Text variant="small">{first ? story : welcome.text(name)}</Text>}
      {first && (
        <Button
          look="primary"
          label={arrival.letIn(others.length)}
          onPress={() => run(greet, [STARTER, first.speciesId])}
        />
      )}
      {!first && roomy && (
        <Button
          look="primary"
          label={welcome.begin}
          onPress={() => run(greet, waiting).then(() => go.to('play'))}
        />
      )}
      {!first && (
        <Button look="quiet" label={t.backup.sample.open} onPress={() => sample.show(true)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0, paddingBottom: space.xs } });
