import type { ReactNode } from 'react';
import { sumScores } from '@/domain/sessions/score';
import type { SavedScoreSheet } from '@/domain/sessions/session';
import { useT } from '@/i18n/useT';
import { Stack } from '@/ui/layout';
import { Divider } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text, type TextProps } from '@/ui/Text';
import { usePlayers } from '../../players/usePlayers';
import { SheetLine, SheetPaper, widthFor } from './SheetLine';

/** That of a heading. */
const TOTAL_SIZE = 24;

function Line({ head, cells, ...look }: { head: string; cells: string[] } & TextProps): ReactNode {
  return (
    <SheetLine
      head={
        head !== '' && (
          <Text variant="small" colour="muted">
            {head}
          </Text>
        )
      }
      cells={cells.map((text, seat) => (
        <Text key={seat} align="center" {...look}>
          {text}
        </Text>
      ))}
    />
  );
}

/** The rounds as they were written down. Who won is the session's to say. */
export function SavedSheet({ sheet: { columns, rounds } }: { sheet: SavedScoreSheet }): ReactNode {
  const t = useT();
  const { all } = usePlayers();
  const written = (score: number | null): string => (score === null ? '–' : t.format.score(score));
  const names = columns.map(
    ({ playerId, name }) => all?.find(({ id }) => id === playerId)?.name ?? name,
  );
  const totals = columns.map((_, seat) =>
    sumScores(rounds.map(({ scores }) => scores[seat] ?? null)),
  );
  return (
    <Section title={t.tools.names.scoreSheet}>
      <SheetPaper columns={columns.length} least={widthFor(totals, TOTAL_SIZE)}>
        <Stack testID="saved-sheet">
          <Line head="" cells={names} variant="small" numberOfLines={1} />
          <Divider />
          {rounds.map(({ name, scores }, round) => (
            <Line
              key={round}
              head={name || t.tools.sheet.round(round + 1)}
              cells={scores.map(written)}
            />
          ))}
          <Divider />
          <Line
            head={t.tools.sheet.total}
            cells={totals.map(written)}
            variant="heading"
            colour="amberLight"
          />
        </Stack>
      </SheetPaper>
    </Section>
  );
}
