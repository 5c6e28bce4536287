import { useState, type ReactNode } from 'react';
import { dayIn } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { pastImports, type PastImport } from '@/journal/imports/undoImport';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useJournal, useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { UndoQuestion } from './UndoQuestion';

/** Any of them can still be undone. `except` is the one whose summary is shown. */
export function PastImports({ except }: { except?: string | null }): ReactNode {
  const t = useT();
  const today = useToday();
  const { clock } = useJournal();
  const past = useRead(pastImports)?.filter(({ id }) => id !== except);
  const [asked, setAsked] = useState<PastImport | null>(null);
  if (!past?.length) return null;
  return (
    <Section title={t.imports.past}>
      {past.map((it) => (
        <Row
          key={it.id}
          title={it.fileName}
          detail={t.format.day(dayIn(clock.zone(), it.importedAt), today)}
          trail={
            <IconButton
              icon="undo"
              colour="amber"
              label={t.imports.undoOf(it.fileName)}
              onPress={() => setAsked(it)}
            />
          }
        />
      ))}
      {asked && (
        <UndoQuestion
          importId={asked.id}
          fileName={asked.fileName}
          onClose={() => setAsked(null)}
        />
      )}
    </Section>
  );
}
