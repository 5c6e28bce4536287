import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { addsAnything, type Preview, type Sampled } from '@/journal/imports/planImport';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Toggle } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Counts } from './Counts';

const SHOWN = 5;

/** The first few, and all of them on request. */
function Lines<T>({
  title,
  items,
  line,
}: {
  title: string;
  items: T[];
  line: (item: T) => string;
}): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      {items.slice(0, SHOWN).map((item, at) => (
        <Text key={at} variant="small" colour="muted">
          {line(item)}
        </Text>
      ))}
      {items.length > SHOWN && (
        <Button look="quiet" label={t.imports.showAll} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet tall title={title} onClose={() => setOpen(false)}>
          <List
            flush
            pages={{ items }}
            row={(item) => (
              <Text variant="small" style={{ paddingVertical: space.s }}>
                {line(item)}
              </Text>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

interface FindingsProps {
  preview: Preview;
  /** Of the files, in order. */
  names: string[];
  withDuplicates: boolean;
  onDuplicates: (withDuplicates: boolean) => void;
}

/** Where everything in the files would go. */
export function Findings({
  preview,
  names,
  withDuplicates,
  onDuplicates,
}: FindingsProps): ReactNode {
  const t = useT();
  const words = t.imports;
  const { counts, sample, knownSessions, knownGames, deleted, duplicates, flaws, missingPlays } =
    preview;
  const known = [
    knownSessions && t.common.sessions(knownSessions),
    knownGames && t.common.games(knownGames),
  ].filter(Boolean);
  const played = ({ title, day, activeMs }: Sampled): string =>
    [day && t.format.day(day), title, activeMs && t.format.duration(activeMs)]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <Section title={words.toAdd}>
        {addsAnything(counts) ? <Counts counts={counts} /> : <Notice text={words.nothingNew} />}
        {sample.length > 0 && <Text variant="small">{words.forExample}</Text>}
        <Lines title={words.toAdd} items={sample} line={played} />
        {known.length > 0 && <Text>{words.known(known.join(', '))}</Text>}
        {deleted > 0 && <Text>{words.deleted(deleted)}</Text>}
      </Section>
      {missingPlays > 0 && <Notice tone="warning" text={words.missingPlays(missingPlays)} />}
      {duplicates.length > 0 && (
        <Notice text={words.duplicates(duplicates.length)}>
          <Lines title={words.counts.sessions} items={duplicates} line={played} />
          <Toggle label={words.withDuplicates} value={withDuplicates} onChange={onDuplicates} />
        </Notice>
      )}
      {flaws.length > 0 && (
        <Section title={words.flawsTitle(flaws.length)}>
          <Lines
            title={words.flawsTitle(flaws.length)}
            items={flaws}
            line={({ file, row, flaw, text }) =>
              `${names.length > 1 ? `${names[file]}, ` : ''}${words.flaw(row, words.flaws[flaw], text)}`
            }
          />
        </Section>
      )}
    </>
  );
}
