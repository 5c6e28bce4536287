import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTextScale } from '@/ui/enlarged';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { useColumnWidth } from '@/ui/useColumnWidth';

const HEAD_WIDTH = 72;
const ROOMY_COLUMN = 58;
const NARROWEST_COLUMN = 45;

interface SheetLayout {
  /** A round's name stands above its scores, which leaves the whole width to the players. */
  crowded: boolean;
  columnWidth: number;
}

const Layout = createContext<SheetLayout>({ crowded: false, columnWidth: ROOMY_COLUMN });

export function useSheetLayout(): SheetLayout {
  return use(Layout);
}

/** The column that holds the longest of these totals. A figure is half as wide as its size. */
export function widthFor(totals: readonly (number | null)[], fontSize: number): number {
  const longest = Math.max(0, ...totals.map((total) => String(total ?? '').length));
  return (longest * fontSize) / 2 + space.m;
}

interface SheetPaperProps {
  columns: number;
  /** The least width of a column. */
  least: number;
  children: ReactNode;
}

/** Shares the width between the columns, and scrolls sideways when there are too many. */
export function SheetPaper({ columns, least, children }: SheetPaperProps): ReactNode {
  // Widths are counted in points of ordinary text, so larger text leaves fewer of them.
  const scale = useTextScale();
  const width = useColumnWidth()[0] / scale;
  const roomy = Math.max(least, ROOMY_COLUMN);
  const crowded = scale > 1 || HEAD_WIDTH + columns * roomy > width;
  const share = (crowded ? width : width - HEAD_WIDTH) / columns;
  const fits = share >= Math.max(least, NARROWEST_COLUMN);
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.paper}>
      <View style={[styles.paper, { width: fits ? 0 : columns * roomy * scale }]}>
        <Layout value={{ crowded, columnWidth: fits ? share : roomy }}>{children}</Layout>
      </View>
    </ScrollView>
  );
}

export function SheetLine({ head, cells }: { head?: ReactNode; cells: ReactNode[] }): ReactNode {
  const { crowded } = useSheetLayout();
  return (
    <View>
      {crowded && head}
      <Inline gap="none" align="stretch">
        {!crowded && <View style={styles.head}>{head}</View>}
        {cells.map((cell, seat) => (
          <View key={seat} style={styles.cell}>
            {cell}
          </View>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 1 },
  head: { width: HEAD_WIDTH, justifyContent: 'center' },
  cell: { flex: 1, justifyContent: 'center' },
});
