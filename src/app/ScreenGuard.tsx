import { useIsFocused } from '@react-navigation/native';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { causeOf } from '@/features/shell/causeOf';
import { Screen } from '@/features/shell/Screen';
import { ScreenFocus } from '@/features/shell/screenFocus';
import { useGo } from '@/features/shell/useGo';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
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

/** Around every screen: a crash stays inside it, and it knows when it is covered. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ScreenFocus value={focused}>
      <ErrorBoundary FallbackComponent={Crashed} onReset={reset} resetKeys={[focused]}>
        {children}
      </ErrorBoundary>
    </ScreenFocus>
  );
}
