import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient, useQueryErrorResetBoundary, type Query } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { causeOf } from '@/features/shell/causeOf';
import { Screen } from '@/features/shell/Screen';
import { ScreenFocus, type Focus } from '@/features/shell/screenFocus';
import { useGo } from '@/features/shell/useGo';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Collapsed } from '@/ui/List';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useT();
  const go = useGo();
  const { title, text, home } = t.shell.crashed;
  return (
    <Screen title={t.common.appName}>
      <EmptyState emblem="mood2" title={title} text={text}>
        <Text variant="small" colour="danger" align="center" role="alert" selectable>
          {causeOf(error, t)}
        </Text>
        <Button look="primary" label={t.common.tryAgain} onPress={() => resetErrorBoundary()} />
        <Button label={home} onPress={() => go.to('tavern')} />
      </EmptyState>
    </Screen>
  );
}

/** A read that is out of date, or that a covered screen has not yet been allowed to make. */
const isDue = ({ state }: Query): boolean => state.isInvalidated || state.status === 'pending';

/** Around every screen: a crash stays inside it, and it reads again what changed while it was covered. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const shown = useIsFocused();
  const client = useQueryClient();
  const { reset } = useQueryErrorResetBoundary();
  const focus = useMemo(
    (): Focus => ({
      isShown: () => navigation.isFocused(),
      onChange(listener) {
        const stops = (['focus', 'blur'] as const).map((it) =>
          navigation.addListener(it, listener),
        );
        return () => stops.forEach((stop) => stop());
      },
    }),
    [navigation],
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void client.refetchQueries({ type: 'active', predicate: isDue }, { cancelRefetch: false });
      }),
    [navigation, client],
  );
  return (
    <ScreenFocus value={focus}>
      <ErrorBoundary FallbackComponent={Crashed} onReset={reset} resetKeys={[shown]}>
        <Collapsed value={Platform.OS === 'web' && !shown}>{children}</Collapsed>
      </ErrorBoundary>
    </ScreenFocus>
  );
}
