import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmblemName } from '@/art/emblems';
import { useT } from '@/i18n/useT';
import { frame } from './frame';
import { Emblem, Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { colours, space } from './tokens';

export interface EmptyStateProps {
  emblem?: EmblemName;
  /** A picture of its own, instead of an emblem. */
  art?: ReactNode;
  title: string;
  text?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ emblem, art, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="m" align="center" justify="center" style={styles.empty}>
      {art}
      {emblem && (
        <View style={styles.shelf}>
          <Emblem name={emblem} scale={5} />
        </View>
      )}
      <Text variant="heading" colour="amberLight" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text colour="muted" align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {children}
    </Stack>
  );
}

/** Most reads end sooner than this, and a sign that flashes by is worse than none. */
const PATIENCE_MS = 250;

export function Loading(): ReactNode {
  const t = useT();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Stack align="center" justify="center" aria-busy style={styles.empty}>
      {slow && <Emblem name="play" scale={3} />}
      {slow && (
        <Text variant="button" colour="muted">
          {t.common.loading}
        </Text>
      )}
    </Stack>
  );
}

const tones = {
  info: { icon: 'info', ink: 'info' },
  warning: { icon: 'warning', ink: 'amber' },
  /** A refusal or a failure. Screen readers announce it. */
  problem: { icon: 'warning', ink: 'danger' },
} as const;

export interface NoticeProps {
  tone?: keyof typeof tones;
  text: string;
  testID?: string;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', text, testID, children }: NoticeProps): ReactNode {
  const { icon, ink } = tones[tone];
  return (
    <Stack
      testID={testID}
      style={[frame({ fill: colours.sunken, edge: colours[ink] }), styles.notice]}
    >
      <Inline role={tone === 'problem' ? 'alert' : 'status'}>
        <Icon name={icon} colour={ink} />
        <Text variant="small" fill>
          {text}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: space.xl, paddingHorizontal: space.s },
  shelf: {
    paddingHorizontal: space.xl,
    borderBottomWidth: 10,
    borderColor: colours.timberLight,
    boxShadow: `0px 5px 0px 0px ${colours.timber}`,
    marginBottom: space.s,
  },
  text: { maxWidth: 360, flexShrink: 0 },
  notice: { padding: space.s },
});
