import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { ImportCounts } from '@/journal/imports/planImport';
import { Figure, Figures } from '@/ui/Figure';
import { Text } from '@/ui/Text';

const counted = ['sessions', 'games', 'players'] as const;

export function Counts({ counts }: { counts: ImportCounts }): ReactNode {
  const t = useT();
  return (
    <>
      <Figures>
        {counted
          .filter((name) => counts[name] > 0)
          .map((name) => (
            <Figure
              key={name}
              value={t.format.number(counts[name])}
              label={t.imports.counts[name]}
            />
          ))}
      </Figures>
      {counts.changedGames > 0 && <Text>{t.imports.changedGames(counts.changedGames)}</Text>}
    </>
  );
}
