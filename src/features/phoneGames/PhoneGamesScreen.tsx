import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { Journal } from '@/journal/journal';
import { addStretches, waitingStretches, type WaitingStretch } from '@/journal/usage/inbox';
import { linkedGames } from '@/journal/usage/links';
import { openUsageSource } from '@/platform/usage';
import type { UsageSource } from '@/platform/usage/UsageSource';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { EmptyState } from '@/ui/states';
import { useToast } from '@/ui/Toast';
import { useRewardMoment } from '../rewards/RewardMoment';
import { PendingScreen, Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { AppPicker } from './AppPicker';
import { LinkedGames } from './LinkedGames';
import { StretchRow } from './StretchRow';
import { UsageExplainer } from './UsageExplainer';

/** As a query it is asked again on every return to the app, such as from the system's settings. */
const isGranted = (_: Journal, usage: UsageSource): Promise<boolean> => usage.isGranted();

function useAdd(): (stretches: WaitingStretch[]) => Promise<void> {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  const celebrate = useRewardMoment();
  return async (stretches) => {
    const results = (await run(addStretches, stretches))?.value ?? [];
    const refused = results.find((result) => result.status === 'refused');
    const saved = results.filter((result) => result.status === 'saved');
    if (refused) toast({ problem: true, text: t.sessions.problems[refused.problem] });
    else if (saved.length > 1) toast({ emblem: 'food', text: t.phone.games.added(saved.length) });
    else if (saved[0]) celebrate(saved[0].rewards);
  };
}

function Inbox({ usage }: { usage: UsageSource }): ReactNode {
  const words = useT().phone.games;
  const add = useAdd();
  const granted = useRead(isGranted, usage);
  const linked = useRead(linkedGames);
  const waiting = useRead(waitingStretches);
  const [linking, setLinking] = useState(false);
  if (granted === undefined || !linked || !waiting) {
    return <PendingScreen title={words.title} record={undefined} />;
  }

  const fresh = waiting.filter((stretch) => !stretch.alreadyLogged);
  const addAll = fresh.length > 1 && (
    <Button look="primary" label={words.addAll(fresh.length)} onPress={() => add(fresh)} />
  );
  const link = granted && (
    <Button
      look={linked.length > 0 ? 'plain' : 'primary'}
      icon="link"
      label={words.link}
      onPress={() => setLinking(true)}
    />
  );
  return (
    <Screen
      layout="list"
      title={words.title}
      footer={
        (addAll || link) && (
          <>
            {addAll}
            {link}
          </>
        )
      }
    >
      <List
        pages={{ items: waiting }}
        keyExtractor={({ game, startedAt }) => `${game.id}:${startedAt}`}
        header={!granted && <UsageExplainer usage={usage} />}
        empty={
          granted && (
            <EmptyState emblem="inbox" {...words[linked.length > 0 ? 'empty' : 'noLinks']} />
          )
        }
        row={(stretch) => <StretchRow stretch={stretch} onAdd={() => add([stretch])} />}
        ListFooterComponent={<LinkedGames games={linked} />}
      />
      {linking && <AppPicker usage={usage} onClose={() => setLinking(false)} />}
    </Screen>
  );
}

export function PhoneGamesScreen(): ReactNode {
  const words = useT().phone.games;
  const [usage] = useState(openUsageSource);
  if (usage) return <Inbox usage={usage} />;
  return (
    <Screen title={words.title}>
      <EmptyState emblem="phone" title={words.title} text={words.androidOnly} />
    </Screen>
  );
}
