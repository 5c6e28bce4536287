import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NewerJournalError } from '@/db/migrate';
import { causeOf } from '@/features/shell/causeOf';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';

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
    </Page>
  );
}
