import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NewerJournalError } from '@/db/migrate';
import { RestoreControls } from '@/features/backup/RestoreControls';
import { causeOf } from '@/features/shell/causeOf';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { column, Stack } from '@/ui/layout';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { deviceWorld, recoverJournal } from './openJournal';

function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>{children}</ScrollView>
    </SafeAreaView>
  );
}

export function OpenElsewhere(): ReactNode {
  const t = useT();
  return (
    <Page>
      <EmptyState emblem="tavern" {...t.shell.elsewhere} />
    </Page>
  );
}

export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useT();
  const [world] = useState(() => deviceWorld());
  const newer = error instanceof NewerJournalError;
  return (
    <Page>
      <EmptyState emblem="journal" {...(newer ? t.shell.newer : t.shell.cannotOpen)}>
        {!newer && (
          <Text variant="small" colour="danger" align="center" role="alert" selectable>
            {causeOf(error, t)}
          </Text>
        )}
        <Button look="primary" label={t.common.tryAgain} onPress={onRetry} />
      </EmptyState>
      {!newer && (
        <Stack style={[column, { padding: space.m }]}>
          <RestoreControls
            world={world}
            restore={(archive, watcher) => recoverJournal(world, archive, watcher).then(onRetry)}
          />
        </Stack>
      )}
    </Page>
  );
}
