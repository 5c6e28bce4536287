import { useState, type ReactNode } from 'react';
import { MOST_BYTES, Unreadable } from '@/domain/imports/unreadable';
import { useT } from '@/i18n/useT';
import type { ImportSummary } from '@/journal/imports/runImport';
import { pickFiles } from '@/platform/documents';
import { Button } from '@/ui/Button';
import { Emblem } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { openFile, type OpenedFile } from './openedFile';
import { Exports } from './Exports';
import { ImportPreview } from './ImportPreview';
import { PastImports } from './PastImports';
import { Summary } from './Summary';

export function ImportScreen(): ReactNode {
  const t = useT();
  const words = t.imports;
  const run = useCommand();
  const [reading, setReading] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [files, setFiles] = useState<OpenedFile[]>([]);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  const choose = async (): Promise<void> => {
    const picked = await pickFiles('many');
    if (picked.length === 0) return;
    setReading(true);
    const opened: OpenedFile[] = [];
    const refused: string[] = [];
    for (const source of picked) {
      const file =
        source.size > MOST_BYTES
          ? new Unreadable('tooBig')
          : openFile(source.name, await source.read(0, source.size), {});
      if (file instanceof Unreadable)
        refused.push(`${source.name}: ${words.refusals[file.why](file.row)}`);
      else opened.push(file);
    }
    setSummary(null);
    setRefusals(refused);
    setFiles(opened);
  };
  const close = (imported: ImportSummary | null): void => {
    setFiles([]);
    setRefusals([]);
    setSummary(imported);
  };

  const notices = refusals.map((text, at) => <Notice key={at} tone="problem" text={text} />);
  if (files.length > 0) return <ImportPreview opened={files} notices={notices} onClose={close} />;
  return (
    <Screen title={t.shell.more.import}>
      {summary && <Summary summary={summary} onUndone={() => setSummary(null)} />}
      <Section title={words.title}>
        <Inline gap="m" align="flex-start">
          <Emblem name="import" scale={3} />
          <Text fill>{words.intro}</Text>
        </Inline>
        {notices}
        <Button
          look={summary ? 'plain' : 'primary'}
          icon="download"
          label={reading ? words.reading : words.choose}
          disabled={reading}
          onPress={() => run(choose).then(() => setReading(false))}
        />
        <Text variant="small" colour="muted">
          {words.limit}
        </Text>
      </Section>
      <Exports />
      <PastImports except={summary?.importId} />
    </Screen>
  );
}
