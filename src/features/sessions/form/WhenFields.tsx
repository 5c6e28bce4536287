import { useState, type ReactNode } from 'react';
import { dayPicked, endPicked, lengthTyped, startPicked } from '@/domain/sessions/timeFields';
import { looksForgotten } from '@/domain/sessions/timer';
import { endOf, zoneOf } from '@/domain/sessions/timing';
import { timingProblem } from '@/domain/sessions/timingProblem';
import { HOUR } from '@/domain/time/clock';
import { addDays, timeOfDayAt, type Day, type TimeOfDay } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { overlappingGame } from '@/journal/sessions/listSessions';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { DayPicker, TimePicker } from '@/ui/pickers';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { useJournal, useToday } from '../../shell/useJournal';
import { useRead } from '../../shell/useRead';
import { describeStart } from '../describe';
import type { FieldsProps } from './fields';
import { LengthFields } from './LengthFields';

const EVENING = { hour: 19, minute: 0 };
const LIKELY_LENGTHS_MS = [1, 2, 3, 4].map((hours) => hours * HOUR);

function Pickers({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const today = useToday();
  const { clock } = useJournal();
  const { timing } = draft;
  const start = timing.startedAt === null ? null : timeOfDayAt(timing.startedAt, timing.utcOffset);
  const end = endOf(timing);
  const setDay = (day: Day): void => change(dayPicked(draft, day, clock));
  const setStart = (time: TimeOfDay): void => change(startPicked(draft, time, clock));
  const days = [today, addDays(today, -1)].map((value) => ({
    value,
    label: t.format.day(value, today),
  }));
  return (
    <>
      <Inline gap="xs" align="flex-end">
        <DayPicker label={t.sessions.date} value={timing.day} latest={today} onChange={setDay} />
        {start ? (
          <TimePicker label={t.sessions.startTime} value={start} onChange={setStart} />
        ) : (
          <Stack fill>
            <Button icon="plus" label={t.sessions.startTime} onPress={() => setStart(EVENING)} />
          </Stack>
        )}
      </Inline>
      {draft.purpose === 'log' && (
        <Choice bare label={t.sessions.when} options={days} value={timing.day} onChange={setDay} />
      )}
      <Inline gap="xs" align="flex-end">
        <Inline fill gap="xs">
          <LengthFields
            activeMs={timing.activeMs}
            onChange={(activeMs) => change(lengthTyped(draft, activeMs, clock))}
          />
        </Inline>
        {end !== null && (
          <TimePicker
            label={t.sessions.endTime}
            value={timeOfDayAt(end, zoneOf(timing, clock.zone()).offset(end))}
            onChange={(time) => change(endPicked(draft, time, clock))}
          />
        )}
      </Inline>
    </>
  );
}

/** Stays once it is answered, so that the fields under it do not jump while they are typed in. */
function ForgottenTimer({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const { clock } = useJournal();
  const asks = draft.timing.activeMs === draft.knownTiming?.activeMs;
  const measured = t.format.duration(draft.knownTiming?.activeMs ?? 0);
  return (
    <Notice
      tone={asks ? 'warning' : 'info'}
      text={asks ? t.sessions.forgotten : t.sessions.corrected(measured)}
    >
      <Choice
        label={t.sessions.playedFor}
        options={LIKELY_LENGTHS_MS.map((value) => ({ value, label: t.format.duration(value) }))}
        value={draft.timing.activeMs}
        onChange={(activeMs) => change(lengthTyped(draft, activeMs, clock))}
      />
    </Notice>
  );
}

/** A measured session shows its time in a line, unless there is something to correct. */
export function WhenFields({ draft, change }: FieldsProps): ReactNode {
  const t = useT();
  const today = useToday();
  const { clock } = useJournal();
  const { timing, knownTiming, purpose } = draft;
  const forgotten = purpose === 'finish' && looksForgotten(knownTiming ?? timing);
  const problem = timingProblem(draft, clock);
  const [open, setOpen] = useState(purpose !== 'finish' || forgotten || problem !== null);
  const overlap = useRead(overlappingGame, draft.sessionId, timing);
  return (
    <Stack>
      {forgotten && <ForgottenTimer draft={draft} change={change} />}
      {open ? (
        <Pickers draft={draft} change={change} />
      ) : (
        <Row
          title={t.format.duration(timing.activeMs ?? 0)}
          detail={describeStart(timing, today, t)}
          lead={<Emblem name="play" scale={3} />}
          trail={<Icon name="edit" colour="amber" scale={1.5} label={t.sessions.correctTime} />}
          onPress={() => setOpen(true)}
        />
      )}
      {overlap && <Notice text={t.sessions.overlap(overlap)} />}
    </Stack>
  );
}
