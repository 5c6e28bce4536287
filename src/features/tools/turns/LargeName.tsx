import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/Text';
import type { Colour } from '@/ui/tokens';

/** The letters that a line of a small phone holds at the large size. */
const LINE = 12;

/** To be read from across the table, unless the name is too long for that. */
export function LargeName({ name, colour }: { name: string; colour: Colour }): ReactNode {
  return (
    <Text
      variant="title"
      colour={colour}
      align="center"
      numberOfLines={2}
      style={name.length <= LINE && styles.large}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({ large: { fontSize: 36, lineHeight: 44 } });
