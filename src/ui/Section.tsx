import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { colours, sizes, space } from './tokens';

export interface SectionProps {
  title: string;
  /** A small control at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Inline>
        <Text variant="button" colour="amber" role="heading" aria-level={2}>
          {title}
        </Text>
        <View style={styles.rule} />
        {action}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, minWidth: space.s, height: sizes.pixel, backgroundColor: colours.timber },
});
