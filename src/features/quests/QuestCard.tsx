import type { ReactNode } from 'react';
import { questReward, questTemplates } from '@/domain/quests/quests';
import { useT } from '@/i18n/useT';
import { swapQuest, type Quest } from '@/journal/quests/quests';
import { IconButton } from '@/ui/Button';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useCommand } from '../shell/useCommand';

const slotEmblems = { easy: 'play', journal: 'journal', variety: 'games' } as const;

export function QuestCard({ quest, maySwap }: { quest: Quest; maySwap: boolean }): ReactNode {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  const words = t.progress.quests;
  const { slot, templateId, progress, doneOn, claimed } = quest;
  const { target } = questTemplates[templateId];
  const ready = doneOn !== null && !claimed;
  const swap = async (): Promise<void> => {
    if ((await run(swapQuest, slot))?.value === false) toast({ text: words.noSwap });
  };
  return (
    <Panel testID="quest" look={ready ? 'lit' : 'panel'} gap="xs">
      <Inline gap="m">
        <Emblem name={slotEmblems[slot]} />
        <Stack fill gap="none">
          <Text variant="strong">{words.names[templateId]}</Text>
          <Text
            variant="small"
            colour="muted"
          >{`${t.common.gold(questReward.gold)} · ${t.progress.xp(questReward.xp)}`}</Text>
        </Stack>
        {doneOn !== null && (
          <Icon
            name="check"
            colour={ready ? 'amber' : 'good'}
            label={ready ? t.common.done : words.claimed}
          />
        )}
        {maySwap && doneOn === null && (
          <IconButton icon="swap" colour="amber" label={words.swap} onPress={swap} />
        )}
      </Inline>
      {doneOn === null && (
        <Inline>
          <Stack fill>
            <ProgressBar label={words.names[templateId]} value={progress} max={target} />
          </Stack>
          <Text variant="label" colour="amberLight">
            {t.progress.outOf(progress, target)}
          </Text>
        </Inline>
      )}
    </Panel>
  );
}
