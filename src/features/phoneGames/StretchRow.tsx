import type { ReactNode } from 'react';
import { dayAt, timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { dismissStretch, undoDismissal, type WaitingStretch } from '@/journal/usage/inbox';
import { Button } from '@/ui/Button';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { GameCover } from '../games/GameCover';
import { useCommand } from '../shell/useCommand';
import { useJournal, useToday } from '../shell/useJournal';

export function StretchRow({
  stretch,
  onAdd,
}: {
  stretch: WaitingStretch;
  onAdd: () => unknown;
}): ReactNode {
  const t = useT();
  const words = t.phone.games;
  const run = useCommand();
  const toast = useToast();
  const today = useToday();
  const { game, startedAt, endedAt, alreadyLogged } = stretch;
  const offset = useJournal().clock.zone().offset(startedAt);
  const day = t.format.day(dayAt(startedAt, offset), today);
  const start = t.format.time(timeOfDayAt(startedAt, offset));
  const dismiss = async (): Promise<void> => {
    if (!(await run(dismissStretch, stretch))) return;
    toast({ text: words.dismissed, undo: () => run(undoDismissal, stretch) });
  };
  return (
    <Stack gap="none" testID="stretch">
      <Row
        title={game.title}
        detail={`${day}, ${start} · ${t.format.duration(endedAt - startedAt)}`}
        lead={<GameCover game={game} size={48} />}
      >
        {alreadyLogged && (
          <Text variant="small" colour="good">
            {words.alreadyLogged}
          </Text>
        )}
      </Row>
      <Inline wrap gap="xs" justify="flex-end">
        <Button look={alreadyLogged ? 'plain' : 'quiet'} label={words.dismiss} onPress={dismiss} />
        <Button
          look={alreadyLogged ? 'quiet' : 'plain'}
          label={alreadyLogged ? words.addAnyway : t.common.add}
          onPress={onAdd}
        />
      </Inline>
    </Stack>
  );
}
