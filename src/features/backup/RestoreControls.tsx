import { useEffect, useState, type ReactNode } from 'react';
import { dayIn, timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import type { Archive } from '@/journal/backup/archive';
import type { Watcher } from '@/journal/backup/refusal';
import { listSnapshots, type Snapshot } from '@/journal/backup/snapshotList';
import type { World } from '@/journal/journal';
import { pickFiles } from '@/platform/documents';
import type { ByteSource } from '@/platform/files/FileStore';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useLongWork } from './useLongWork';

export interface RestoreControlsProps {
  world: World;
  restore: (archive: Archive, watcher: Watcher) => Promise<void>;
}

/** Restoring from a file or a snapshot. It needs no open journal, so it also serves when there is none. */
export function RestoreControls({ world, restore }: RestoreControlsProps): ReactNode {
  const t = useT();
  const { begin, status } = useLongWork();
  const [archive, setArchive] = useState<Archive | null>(null);
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  const [restores, setRestores] = useState(0);
  useEffect(() => void listSnapshots(world).then(setSnapshots, console.warn), [world, restores]);

  const when = (at: number): string => {
    const zone = world.clock.zone();
    return `${t.format.day(dayIn(zone, at))}, ${t.format.time(timeOfDayAt(at, zone.offset(at)))}`;
  };
  const inspect = (opening: Promise<ByteSource | undefined>): Promise<void> =>
    begin(null, async () => {
      const source = await opening;
      if (source) setArchive(await (await import('@/journal/backup')).openArchive(world, source));
    });
  const rows = (table: string): number =>
    archive?.manifest.tables.find(({ name }) => name === table)?.rows ?? 0;

  return (
    <>
      <Button
        icon="download"
        label={t.backup.import}
        onPress={() => inspect(pickFiles('one').then(([file]) => file))}
      />
      {status}
      {snapshots.length > 0 && (
        <Section title={t.backup.snapshots}>
          <Text variant="small" colour="muted">
            {t.backup.snapshotsHint}
          </Text>
          <Stack gap="none">
            {snapshots.map(({ path, takenAt, occasion }) => (
              <Row
                key={path}
                testID="snapshot"
                title={when(takenAt)}
                detail={t.backup.occasions[occasion]}
                trail={<Icon name="undo" colour="amber" />}
                onPress={() => inspect(world.files.source(path))}
              />
            ))}
          </Stack>
        </Section>
      )}
      {archive && (
        <Dialog
          danger
          title={t.backup.question}
          text={t.backup.holds(
            when(archive.manifest.createdAt),
            [
              t.common.games(rows('games')),
              t.common.sessions(rows('sessions')),
              t.common.photos(rows('photos')),
            ].join(', '),
          )}
          action={t.backup.replace}
          onClose={() => setArchive(null)}
          onConfirm={() =>
            begin(t.backup.restoring, (watcher) => restore(archive, watcher)).then(() =>
              setRestores(restores + 1),
            )
          }
        />
      )}
    </>
  );
}
