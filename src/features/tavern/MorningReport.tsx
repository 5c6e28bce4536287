import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '@/domain/creatures/food';
import { stageOf } from '@/domain/creatures/growth';
import { useT } from '@/i18n/useT';
import { closeMorningReport } from '@/journal/creatures/news';
import type { Resident } from '@/journal/creatures/residents';
import { Button } from '@/ui/Button';
import { frames } from '@/ui/frame';
import { Emblem } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { useCommand } from '../shell/useCommand';

const levelsGained = (it: Resident): number => levelOf(it.xp) - levelOf(it.reportedXp);

function GrowthRow({ resident }: { resident: Resident }): ReactNode {
  const t = useT();
  const { speciesId, xp, reportedXp } = resident;
  const words = t.tavern.report;
  return (
    <Row
      testID="growth"
      title={t.species[speciesId].name}
      lead={<CreatureSprite still species={speciesId} stage={stageOf(xp)} scale={2} />}
      trail={
        <Text variant="button" colour="good">
          {words.xp(xp - reportedXp)}
        </Text>
      }
    >
      <Text variant="small" colour={levelsGained(resident) > 0 ? 'amber' : 'muted'}>
        {levelsGained(resident) > 0
          ? words.newLevel(levelOf(xp), stageOf(xp) > stageOf(reportedXp))
          : t.tavern.creature.level(levelOf(xp))}
      </Text>
    </Row>
  );
}

/** The badge for growth that has not been seen yet, and the report that it opens. */
export function MorningReport({ residents }: { residents: readonly Resident[] }): ReactNode {
  const t = useT();
  const run = useCommand();
  const [open, setOpen] = useState(false);
  const words = t.tavern.report;
  const grown = residents
    .filter((it) => it.xp > it.reportedXp)
    .sort((a, b) => levelsGained(b) - levelsGained(a));
  if (grown.length === 0) return null;
  const close = (): void => {
    setOpen(false);
    void run(closeMorningReport, grown);
  };
  return (
    <View style={styles.badge}>
      <Tap testID="growth-badge" label={words.badge(grown.length)} onPress={() => setOpen(true)}>
        <Inline style={[frames.lit, styles.face]}>
          <Emblem name="sunrise" />
          <Text variant="button" colour="amberLight">
            {words.badge(grown.length)}
          </Text>
        </Inline>
      </Tap>
      {open && (
        <Sheet
          title={words.title}
          onClose={close}
          footer={<Button look="primary" label={t.common.done} onPress={close} />}
        >
          <Text colour="muted">{words.text}</Text>
          <Stack gap="none">
            {grown.map((resident) => (
              <GrowthRow key={resident.speciesId} resident={resident} />
            ))}
          </Stack>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', maxWidth: '100%' },
  face: { paddingHorizontal: space.s, paddingVertical: space.xs },
});
