import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/layout';

const HEAD_WIDTH = 68;
const NARROWEST_COLUMN = 56;

/** Shares the width between the columns, and scrolls sideways when there are too many. */
export function SheetPaper({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.paper}>
      <View style={[styles.paper, { width: HEAD_WIDTH + columns * NARROWEST_COLUMN }]}>
        {children}
      </View>
    </ScrollView>
  );
}

export function SheetLine({ head, cells }: { head?: ReactNode; cells: ReactNode[] }): ReactNode {
  return (
    <Inline gap="none" align="stretch">
      <View style={styles.head}>{head}</View>
      {cells.map((cell, seat) => (
        <View key={seat} style={styles.cell}>
          {cell}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 1 },
  head: { width: HEAD_WIDTH, justifyContent: 'center' },
  cell: { flex: 1, justifyContent: 'center' },
});
