import { useState, type ReactNode } from 'react';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import { gameChoices } from '@/journal/games/gameChoices';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';
import { GameChoiceRow, GamePicker } from '../games/GamePicker';
import { useStartSession } from './timerActions';

const RECENT = { offset: 0, limit: 3 };
const MINUTES_AGO = [0, 10, 20, 30, 45, 60, 90, 120, 180];

export function StartPanel(): ReactNode {
  const t = useT();
  const go = useGo();
  const start = useStartSession();
  const recent = useRead(gameChoices, '', RECENT);
  const [picking, setPicking] = useState(false);
  const [agoMs, setAgoMs] = useState(0);
  const starts = MINUTES_AGO.map((minutes) => ({
    value: minutes * MINUTE,
    label: minutes === 0 ? t.play.now : t.play.ago(minutes * MINUTE),
  }));
  return (
    <>
      <Stack gap="xs">
        <Button
          big
          look="primary"
          icon="play"
          label={t.play.start}
          onPress={() => setPicking(true)}
        />
        <Button icon="calendar" label={t.play.logPast} onPress={() => go.to('log')} />
      </Stack>
      {recent?.length === 0 && (
        <Text colour="muted" align="center">
          {t.play.firstGame}
        </Text>
      )}
      {recent && recent.length > 0 && (
        <Section title={t.play.recent}>
          <Stack gap="none">
            {recent.map((game) => (
              <GameChoiceRow
                key={game.id}
                game={game}
                trail={<Icon name="play" colour="amber" label={t.play.start} />}
                onPress={() => start({ gameId: game.id })}
              />
            ))}
          </Stack>
        </Section>
      )}
      {picking && (
        <GamePicker
          adds
          onPick={(gameId) => start({ gameId, agoMs })}
          onClose={() => setPicking(false)}
        >
          <Choice scroll label={t.play.began} options={starts} value={agoMs} onChange={setAgoMs} />
        </GamePicker>
      )}
    </>
  );
}
