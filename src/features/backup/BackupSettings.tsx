import { useState, type ReactNode } from 'react';
import { dayIn, timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import type { Archive } from '@/journal/backup/archive';
import type { Watcher } from '@/journal/backup/refusal';
import { recordBackup } from '@/journal/backup/reminder';
import { upkeep } from '@/journal/upkeep';
import { saveToFolder, shareFile, type HandOver, type Outbound } from '@/platform/sharing';
import { outgoing } from '@/platform/sharing/outgoing';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useSettings } from '../settings/useSettings';
import { useCommand } from '../shell/useCommand';
import { useJournal, useToday } from '../shell/useJournal';
import { RestoreControls } from './RestoreControls';
import { useLongWork } from './useLongWork';

export function BackupSettings(): ReactNode {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  const today = useToday();
  const journal = useJournal();
  const lastAt = useSettings()[0]?.lastBackupAt;
  const { begin, status } = useLongWork();
  const [unsure, setUnsure] = useState(false);

  const exportTo = (handOver: (file: Outbound) => Promise<HandOver>): Promise<void> =>
    begin(t.backup.exporting, async (watcher) => {
      const { exportBackup } = await import('@/journal/backup');
      // With the time, so that a second backup in a day never meets the first in a folder.
      const now = journal.clock.now();
      const time = t.format.time(timeOfDayAt(now, journal.clock.zone().offset(now)));
      const name = `game-session-diary-${today}-${time.replace(':', '')}.zip`;
      const { store, path } = await outgoing(name);
      const missing = await exportBackup(journal, path, watcher);
      const ended = await handOver({
        uri: await store.uri(path),
        name,
        mimeType: 'application/zip',
      });
      setUnsure(ended === 'unknown');
      if (ended === 'cancelled') return;
      if (ended === 'done') await recordBackup(journal);
      return missing > 0 ? `${t.backup.exported} ${t.backup.missing(missing)}` : t.backup.exported;
    });

  const replace = async (archive: Archive, watcher: Watcher): Promise<void> => {
    const { restore, undoRestore } = await import('@/journal/backup');
    const undo = await restore(journal, archive, watcher);
    toast({ emblem: 'backup', text: t.backup.restored, undo: () => run(undoRestore, undo) });
    await run(upkeep);
  };

  return (
    <Section title={t.backup.section}>
      {lastAt !== undefined && (
        <Text variant="small" colour="muted">
          {lastAt === null
            ? t.backup.never
            : t.backup.last(t.format.day(dayIn(journal.clock.zone(), lastAt), today))}
        </Text>
      )}
      <Button
        look="primary"
        icon="upload"
        label={t.backup.export}
        onPress={() => exportTo(shareFile)}
      />
      {saveToFolder && (
        <Button
          icon="archive"
          label={t.backup.toFolder}
          onPress={() => saveToFolder && exportTo(saveToFolder)}
        />
      )}
      {status}
      {unsure && (
        <Notice tone="warning" text={t.backup.wasItKept}>
          <Button
            label={t.backup.itWasKept}
            onPress={() => run(recordBackup).then((done) => setUnsure(!done))}
          />
        </Notice>
      )}
      <RestoreControls world={journal} restore={replace} />
    </Section>
  );
}
