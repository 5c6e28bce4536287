import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useT } from '@/i18n/useT';
import type { UsageSource } from '@/platform/usage/UsageSource';
import { Button } from '@/ui/Button';
import { EmptyState, Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useCommand } from '../shell/useCommand';

export function UsageExplainer({ usage }: { usage: UsageSource }): ReactNode {
  const words = useT().phone.games.explainer;
  const run = useCommand();
  const [noScreen, setNoScreen] = useState(false);
  const open = (): unknown => run(async () => setNoScreen(!(await usage.openSettings())));
  return (
    <>
      <EmptyState emblem="inbox" title={words.title} text={words.text}>
        <Button look="primary" label={words.open} onPress={open} />
        <Text variant="small" colour="muted" align="center">
          {words.steps}
        </Text>
      </EmptyState>
      {noScreen && <Notice tone="problem" text={words.noScreen} />}
      <Notice text={words.sideloaded}>
        <Button label={words.appInfo} onPress={() => run(() => Linking.openSettings())} />
      </Notice>
    </>
  );
}
