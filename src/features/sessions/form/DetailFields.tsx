import { useState, type ComponentType, type ReactNode } from 'react';
import type { GameKind } from '@/domain/games/game';
import { ME } from '@/domain/players/player';
import { modeOf, type SessionDraft } from '@/domain/sessions/draft';
import { hasOpponents } from '@/domain/sessions/result';
import { moods } from '@/domain/sessions/session';
import { useT } from '@/i18n/useT';
import type { Game } from '@/journal/games/gameChoices';
import { recentLocations } from '@/journal/sessions/listSessions';
import { Button } from '@/ui/Button';
import { Chip, Chips, Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Emblem } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Toggle } from '@/ui/Row';
import { useFirstDrawing } from '@/ui/useFirstDrawing';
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

type PartProps = FieldsProps & { game: Game };

function OutcomeField({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const mode = modeOf(draft);
  if (hasOpponents(mode)) return null;
  const results = (['win', 'loss', 'draw'] as const).filter(
    (value) => mode === 'solo' || value !== 'draw',
  );
  return (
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
  );
}

function StopNoteField({ draft, change, game }: PartProps): ReactNode {
  const t = useT();
  if (draft.purpose === 'edit') return null;
  return (
    <Field
      multiline
      label={t.sessions.stopNote}
      value={draft.gameChanges.stopNote ?? game.stopNote ?? ''}
      onChange={(stopNote) => change({ gameChanges: { ...draft.gameChanges, stopNote } })}
    />
  );
}

function KeepsakeFields({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  return (
    <>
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
    </>
  );
}

function LocationField({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const others = useRead(recentLocations)?.filter((place) => place !== draft.location) ?? [];
  const set = (location: string): void => change({ location });
  return (
    <Stack gap="xs">
      <Field label={t.sessions.location} value={draft.location} onChange={set} />
      {others.length > 0 && (
        <Chips bare label={t.common.suggestions}>
          {others.map((place) => (
            <Chip key={place} label={place} onPress={() => set(place)} />
          ))}
        </Chips>
      )}
    </Stack>
  );
}

function LeftOutField({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  return (
    <Toggle
      label={t.sessions.leftOut}
      detail={t.sessions.leftOutHint}
      value={draft.leftOut}
      onChange={(leftOut) => change({ leftOut })}
    />
  );
}

/** The form's parts in order, and whether each suits the game's kind or already holds something. */
function partsFor(had: SessionDraft, kind: GameKind): [ComponentType<PartProps>, boolean][] {
  const { table, story } = suits[kind];
  const seated = had.seats.some((seat) => seat.playerId !== ME || seat.scoreText || seat.role);
  return [
    [TableFields, table || seated || had.scoreSheet !== null],
    [OutcomeField, true],
    [MomentFields, story || had.moments.length > 0],
    [StopNoteField, story],
    [KeepsakeFields, true],
    [LocationField, had.location !== ''],
    [LeftOutField, had.leftOut],
  ];
}

/** The usual parts, and the rest when asked for. Those open where the button was, and so in sight. */
export function DetailFields(props: PartProps): ReactNode {
  const { draft, game } = props;
  const t = useT();
  const [all, setAll] = useState(false);
  const [had] = useState(draft);
  const parts = partsFor({ ...had, scoreSheet: draft.scoreSheet }, game.kind);
  const those = (wanted: boolean): ReactNode[] =>
    parts.flatMap(([Part, usual], at) => (usual === wanted ? <Part key={at} {...props} /> : []));
  // Under the date and time of a logged session there is room for only one part.
  const first = useFirstDrawing() && draft.purpose !== 'finish';
  return (
    <>
      {draft.purpose === 'finish' && <SheetOffer {...props} />}
      {those(true).slice(0, first ? 1 : undefined)}
      {all ? (
        those(false)
      ) : (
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
