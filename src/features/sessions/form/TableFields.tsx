import { useEffect, useRef, useState, type ReactNode } from 'react';
import { modes, scorings } from '@/domain/games/game';
import { blankSeat, overrulesScores, tableResult } from '@/domain/sessions/draft';
import { hasOpponents } from '@/domain/sessions/result';
import { withMode, withSeat } from '@/domain/sessions/seating';
import { useT } from '@/i18n/useT';
import { lastRole } from '@/journal/sessions/newDraft';
import { Button } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import type { FieldHandle } from '@/ui/Field';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { SeatOffers } from '../../players/SeatOffers';
import { usePlayers } from '../../players/usePlayers';
import { useSitters } from '../../players/useSitters';
import { useCommand } from '../../shell/useCommand';
import type { FieldsProps } from './fields';
import { SeatRow } from './SeatRow';
import { SeatSheet } from './SeatSheet';

function Rules({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { mode } = tableResult(draft);
  if (!open) {
    const label = `${t.common.modes[mode]} · ${t.common.scorings[draft.scoring]}`;
    return (
      <Tap label={`${t.sessions.rules}: ${label}`} onPress={() => setOpen(true)}>
        <Inline>
          <Text variant="small" colour="amberLight" fill>
            {label}
          </Text>
          <Icon name="edit" colour="amber" scale={1.5} />
        </Inline>
      </Tap>
    );
  }
  const shared = modes.filter((value) => value !== 'solo');
  return (
    <>
      {mode !== 'solo' && (
        <Choice
          label={t.sessions.mode}
          options={optionsOf(shared, t.common.modes)}
          value={mode}
          onChange={(value) => change((table) => withMode(table, value))}
        />
      )}
      <Choice
        label={t.sessions.scoring}
        options={optionsOf(scorings, t.common.scorings)}
        value={draft.scoring}
        onChange={(scoring) => change({ scoring })}
      />
    </>
  );
}

export function TableFields({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const run = useCommand();
  const { all } = usePlayers();
  const sitters = useSitters(draft.seats);
  const [opened, setOpened] = useState<number | null>(null);
  const scores = useRef<(FieldHandle | null)[]>([]);
  const result = tableResult(draft);

  // The first opponent makes it a contest, so the keys come up for my score without another tap.
  const [opponentCame, setOpponentCame] = useState(false);
  useEffect(() => {
    if (opponentCame) scores.current[0]?.focus();
  }, [opponentCame]);
  const seat = async (playerId: string | null): Promise<void> => {
    setOpponentCame(draft.seats.length === 1 && draft.seats[0]?.scoreText === '');
    change((table) => withSeat(table, blankSeat(playerId)));
    const role = playerId && draft.gameId && (await run(lastRole, draft.gameId, playerId))?.value;
    if (role)
      change(({ seats }) => ({
        seats: seats.map((it) => (it.playerId === playerId ? { ...it, role } : it)),
      }));
  };

  return (
    <Section title={t.sessions.table}>
      <Rules draft={draft} change={change} />
      <Stack gap="none">
        {all &&
          sitters.map((who, index) => (
            <SeatRow
              key={index}
              draft={draft}
              change={change}
              result={result}
              index={index}
              who={who}
              scoreRef={(field) => void (scores.current[index] = field)}
              onNextScore={() =>
                scores.current[index + 1]
                  ? scores.current[index + 1]?.focus()
                  : scores.current[index]?.blur()
              }
              onOpen={() => setOpened(index)}
            />
          ))}
      </Stack>
      {draft.seats.length > 1 && (
        <Text variant="small" colour="muted">
          {result.mode === 'teams' ? t.sessions.teamsHint : t.sessions.seatHint}
        </Text>
      )}
      <SeatOffers seated={draft.seats} onSeat={seat} />
      {hasOpponents(result.mode) && (
        <Inline wrap justify="space-between">
          <Inline testID="outcome" aria-live="polite">
            {result.outcome !== 'none' && <Emblem name={result.outcome} />}
            {result.outcome !== 'none' && (
              <Text variant="heading">{t.common.outcomes[result.outcome]}</Text>
            )}
          </Inline>
          {overrulesScores(draft) && (
            <Button
              icon="undo"
              label={t.sessions.byScore}
              onPress={() => change({ winnersByHand: false })}
            />
          )}
        </Inline>
      )}
      {opened !== null && (
        <SeatSheet
          draft={draft}
          change={change}
          index={opened}
          name={sitters[opened]?.name ?? ''}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
}
