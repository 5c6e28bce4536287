import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { standings } from '@/domain/tools/scoreSheet';
import type { Table } from '@/domain/tools/table';
import { useT } from '@/i18n/useT';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { Panel, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import type { Sitter } from '../../players/usePlayers';
import { SheetLine, useSheetLayout, widthFor } from './SheetLine';

const TOTAL_SIZES = [32, 24];
export const SMALLEST_TOTAL = 16;

/** The columns' headings, each with its running total. Whoever leads wears the crown. */
export function Standings({ table, sitters }: { table: Table; sitters: Sitter[] }): ReactNode {
  const t = useT();
  const { crowded, columnWidth } = useSheetLayout();
  const columns = standings(table);
  const totals = columns.map(({ total }) => total);
  const fontSize =
    TOTAL_SIZES.find((size) => widthFor(totals, size) <= columnWidth) ?? SMALLEST_TOTAL;
  const cells = columns.map(({ total, winner }, seat) => {
    const score = total === null ? '–' : t.format.score(total);
    const who = sitters[seat]!;
    const ink = winner ? 'onAmber' : 'text';
    return (
      <Panel
        key={seat}
        accessible
        role="group"
        testID="standing"
        aria-label={t.tools.sheet.standing(who.name, score, winner)}
        look={winner ? 'amber' : 'panel'}
        align="center"
        gap="none"
        style={styles.standing}
      >
        <Stack justify="center" style={styles.token}>
          {winner ? <Icon name="crown" colour="onAmber" /> : <Avatar {...who} size={32} />}
        </Stack>
        <Text variant="small" colour={ink} numberOfLines={1}>
          {who.name}
        </Text>
        <Text
          variant="heading"
          colour={ink}
          align="center"
          style={{ fontSize, lineHeight: fontSize + space.xs }}
        >
          {score}
        </Text>
      </Panel>
    );
  });
  const head = !crowded && (
    <Text variant="label" colour="amber">
      {t.tools.sheet.total}
    </Text>
  );
  return <SheetLine head={head} cells={cells} />;
}

const styles = StyleSheet.create({
  standing: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: space.xs },
  token: { height: space.xxl },
});
