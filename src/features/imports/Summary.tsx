import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { ImportSummary } from '@/journal/imports/runImport';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useGo } from '../shell/useGo';
import { Counts } from './Counts';
import { UndoQuestion } from './UndoQuestion';

export function Summary({
  summary,
  onUndone,
}: {
  summary: ImportSummary;
  onUndone: () => void;
}): ReactNode {
  const words = useT().imports;
  const go = useGo();
  const [asking, setAsking] = useState(false);
  const { importId, fileName, trophies } = summary;
  return (
    <Panel look="lit" testID="import-summary">
      <Text variant="heading" colour="amberLight" role="status">
        {importId ? words.done : words.nothingNew}
      </Text>
      <Counts counts={summary} />
      {trophies > 0 && <Text colour="good">{words.trophies(trophies)}</Text>}
      {summary.sessions > 0 && (
        <>
          <Text variant="small" colour="muted">
            {words.rewards}
          </Text>
          <Button
            look="primary"
            label={words.seeStats}
            onPress={() => go.to('stats', { period: 'all' })}
          />
        </>
      )}
      {summary.sessions === 0 && importId && (
        <Button look="primary" label={words.seeGames} onPress={() => go.to('games')} />
      )}
      {importId && (
        <Button look="quiet" icon="undo" label={words.undo} onPress={() => setAsking(true)} />
      )}
      {asking && importId && (
        <UndoQuestion
          importId={importId}
          fileName={fileName}
          onUndone={onUndone}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
