import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n/useT';
import { useTextScale } from '@/ui/enlarged';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useGo } from '../shell/useGo';

const tools = ['dice', 'firstPlayer', 'turnTimer', 'scoreSheet'] as const;

export function TableTools(): ReactNode {
  const t = useT();
  const go = useGo();
  const flexBasis = `${45 * useTextScale()}%` as const;
  return (
    <Section title={t.tools.title}>
      <Inline wrap gap="xs" align="stretch">
        {tools.map((tool) => (
          <Tap
            key={tool}
            label={t.tools.names[tool]}
            onPress={() => go.to(tool)}
            style={{ flexBasis, flexGrow: 1 }}
          >
            <Panel look="raised" justify="center" style={styles.face}>
              <Inline>
                <Emblem name={tool} />
                <Text variant="label" fill>
                  {t.tools.names[tool]}
                </Text>
              </Inline>
            </Panel>
          </Tap>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, paddingHorizontal: space.s },
});
