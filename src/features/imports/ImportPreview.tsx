import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FileChoices } from '@/domain/imports/readFile';
import { useT } from '@/i18n/useT';
import type { ImportChoices } from '@/journal/imports/plan';
import { addsAnything, previewImport, type Preview } from '@/journal/imports/planImport';
import { runImport, type ImportSummary } from '@/journal/imports/runImport';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useOnce } from '../shell/useOnce';
import { FileCard } from './FileCard';
import { Findings } from './Findings';
import { withChoices, type OpenedFile } from './openedFile';

/** Not through `useRead`, which would make a cache key of every play. */
function usePreview(files: OpenedFile[], choices: ImportChoices): Preview | undefined {
  const run = useCommand();
  const [preview, setPreview] = useState<Preview>();
  useEffect(() => {
    let current = true;
    const readings = files.map(({ reading }) => reading);
    void run(previewImport, readings, choices).then((read) => current && setPreview(read?.value));
    return () => {
      current = false;
    };
  }, [run, files, choices]);
  return preview;
}

interface ImportPreviewProps {
  opened: OpenedFile[];
  /** About the files that were chosen with these and refused. */
  notices: ReactNode;
  onClose: (imported: ImportSummary | null) => void;
}

export function ImportPreview({ opened, notices, onClose }: ImportPreviewProps): ReactNode {
  const t = useT();
  const run = useCommand();
  const [files, setFiles] = useState(opened);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [share, setShare] = useState<number | null>(null);
  const work = useRef<AbortController>(null);
  const preview = usePreview(files, choices);

  const start = useOnce(async () => {
    work.current = new AbortController();
    setShare(0);
    const result = await run(runImport, files, choices, {
      onProgress: setShare,
      signal: work.current.signal,
    });
    setShare(null);
    if (result?.value) onClose(result.value);
  });
  const correct = (at: number, corrected: FileChoices): void =>
    setFiles(files.map((file, place) => (place === at ? withChoices(file, corrected) : file)));

  const asking = files.some(({ sheet }) => sheet?.layout.question);
  const unanswered = asking || preview?.me.includes(undefined);
  const ready = preview && !unanswered && addsAnything(preview.counts);
  const busy = share !== null;
  return (
    <Screen
      title={t.shell.more.import}
      footer={
        <>
          {unanswered && (
            <Text variant="small" colour="amberLight" align="center">
              {asking ? t.imports.answerFirst : t.imports.sayWhoFirst}
            </Text>
          )}
          {busy && <ProgressBar label={t.imports.importing} value={share} max={1} />}
          <Inline wrap gap="xs">
            <Button
              fill
              label={preview && !unanswered && !ready ? t.common.close : t.common.cancel}
              onPress={() => (busy ? work.current?.abort() : onClose(null))}
            />
            <Button
              fill
              look="primary"
              label={t.imports.import}
              disabled={!ready || busy}
              onPress={start}
            />
          </Inline>
        </>
      }
    >
      {notices}
      {!preview && <Loading />}
      {preview &&
        files.map((file, at) => (
          <FileCard
            key={at}
            file={file}
            me={preview.me[at]}
            onCorrect={(corrected) => correct(at, corrected)}
            onMe={(me) => setChoices({ ...choices, me: { ...choices.me, [at]: me } })}
          />
        ))}
      {preview && !asking && (
        <Findings
          preview={preview}
          names={files.map(({ name }) => name)}
          withDuplicates={choices.withDuplicates ?? false}
          onDuplicates={(withDuplicates) => setChoices({ ...choices, withDuplicates })}
        />
      )}
    </Screen>
  );
}
