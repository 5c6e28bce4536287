import { useState, type ReactNode } from 'react';
import type { GameKind } from '@/domain/games/game';
import { modeOf } from '@/domain/sessions/draft';
import { hasOpponents } from '@/domain/sessions/result';
import { moods } from '@/domain/sessions/session';
import { useT } from '@/i18n/useT';
import type { Game } from '@/journal/games/gameChoices';
import { recentLocations } from '@/journal/sessions/listSessions';
import { Button } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Emblem } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Toggle } from '@/ui/Row';
import { SessionScreenshots } from '../../screenshots/SessionScreenshots';
import { useRead } from '../../shell/useRead';
import { SheetOffer } from '../../tools/sheet/SheetOffer';
import { NoteAndPhotos } from '../NoteAndPhotos';
import type { FieldsProps } from './fields';
import { MomentFields } from './MomentFields';
import { TableFields } from './TableFields';

/** Whether a kind of game is played around a table, and whether it has a story to keep a place in. */
const suits: Record<GameKind, { table: boolean; story: boolean }> = {
  video: { table: false, story: true },
  board: { table: true, story: false },
  card: { table: true, story: false },
  ttrpg: { table: true, story: true },
  phone: { table: false, story: true },
};

function LocationField({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const places = optionsOf(useRead(recentLocations) ?? []);
  const set = (location: string): void => change({ location });
  return (
    <Stack gap="xs">
      <Field label={t.sessions.location} value={draft.location} onChange={set} />
      {places.length > 0 && (
        <Choice
          bare
          scroll
          label={t.common.suggestions}
          options={places}
          value={draft.location}
          onChange={set}
          onClear={() => set('')}
        />
      )}
    </Stack>
  );
}

/** What suits the game's kind or already holds something, and the rest when asked for. */
export function DetailFields({ draft, change, game }: FieldsProps & { game: Game }): ReactNode {
  const t = useT();
  const [all, setAll] = useState(false);
  const [had] = useState(draft);
  const { table, story } = suits[game.kind];
  const mode = modeOf(draft);
  const seated = had.seats.length > 1 || had.seats.some((seat) => seat.scoreText !== '');
  const results = (['win', 'loss', 'draw'] as const).filter(
    (value) => mode === 'solo' || value !== 'draw',
  );
  return (
    <>
      {draft.purpose === 'finish' && <SheetOffer draft={draft} change={change} />}
      {(all || table || seated || draft.scoreSheet) && (
        <TableFields draft={draft} change={change} />
      )}
      {!hasOpponents(mode) && (
        <Choice
          label={t.sessions.outcome}
          options={results.map((value) => ({
            value,
            label: t.common.outcomes[value],
            lead: <Emblem name={value} scale={1.5} />,
          }))}
          value={draft.outcome}
          onChange={(outcome) => change({ outcome })}
          onClear={() => change({ outcome: 'none' })}
        />
      )}
      {(all || story || had.moments.length > 0) && (
        <MomentFields draft={draft} change={change} game={game} />
      )}
      {(all || story) && draft.purpose !== 'edit' && (
        <Field
          label={t.sessions.stopNote}
          value={draft.gameChanges.stopNote ?? game.stopNote ?? ''}
          onChange={(stopNote) => change({ gameChanges: { ...draft.gameChanges, stopNote } })}
        />
      )}
      <Choice
        label={t.sessions.mood}
        options={moods.map((value) => ({
          value,
          label: t.common.moods[value],
          hideLabel: true,
          lead: <Emblem name={`mood${value}`} />,
        }))}
        value={draft.mood}
        onChange={(mood) => change({ mood })}
        onClear={() => change({ mood: null })}
      />
      <NoteAndPhotos draftKey={draft.key} value={draft} change={change} />
      <SessionScreenshots draft={draft} change={change} />
      {(all || had.location !== '') && <LocationField draft={draft} change={change} />}
      {(all || had.leftOut) && (
        <Toggle
          label={t.sessions.leftOut}
          detail={t.sessions.leftOutHint}
          value={draft.leftOut}
          onChange={(leftOut) => change({ leftOut })}
        />
      )}
      {!all && (
        <Button
          look="quiet"
          icon="down"
          label={t.sessions.moreFields}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
