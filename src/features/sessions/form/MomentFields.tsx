import { useState, type ReactNode } from 'react';
import { ratings } from '@/domain/games/gameForm';
import { momentKinds, type MomentKind } from '@/domain/sessions/session';
import { useT } from '@/i18n/useT';
import type { Game } from '@/journal/games/gameChoices';
import { Chip, Chips, Choice, optionsOf } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Emblem } from '@/ui/Icon';
import { Panel } from '@/ui/layout';
import { Toggle } from '@/ui/Row';
import { momentEmblem } from '../describe';
import type { FieldsProps } from './fields';

export function MomentFields({ draft, change, game }: FieldsProps & { game: Game }): ReactNode {
  const t = useT();
  const { moments, gameChanges } = draft;
  const has = (kind: MomentKind): boolean => moments.some((moment) => moment.kind === kind);
  const [toggled, setToggled] = useState(false);
  const changeGame = (part: typeof gameChanges): void =>
    change({ gameChanges: { ...gameChanges, ...part } });
  const toggle = (kind: MomentKind): void => {
    setToggled(true);
    if (!has(kind)) return change({ moments: [...moments, { kind, label: null }] });
    change({ moments: moments.filter((moment) => moment.kind !== kind) });
    // What the credits offered goes with them.
    if (kind === 'credits') changeGame({ finished: undefined, rating: undefined });
  };
  return (
    <>
      <Chips label={t.sessions.moments}>
        {momentKinds.map((kind) => (
          <Chip
            key={kind}
            label={t.common.moments[kind]}
            selected={has(kind)}
            lead={<Emblem name={momentEmblem({ kind })} scale={1.5} />}
            onPress={() => toggle(kind)}
          />
        ))}
      </Chips>
      {has('custom') && (
        <Field
          autoFocus={toggled}
          label={t.sessions.customMoment}
          value={moments.find((moment) => moment.kind === 'custom')?.label ?? ''}
          onChange={(label) =>
            change({
              moments: moments.map((moment) =>
                moment.kind === 'custom' ? { ...moment, label } : moment,
              ),
            })
          }
        />
      )}
      {has('credits') && (
        <Panel>
          {game.status !== 'finished' && (
            <Toggle
              label={t.sessions.markFinished}
              value={gameChanges.finished ?? false}
              onChange={(finished) => changeGame({ finished })}
            />
          )}
          <Choice
            label={t.sessions.rating}
            options={optionsOf(ratings)}
            value={gameChanges.rating === undefined ? game.rating : gameChanges.rating}
            onChange={(rating) => changeGame({ rating })}
            onClear={() => changeGame({ rating: null })}
          />
        </Panel>
      )}
    </>
  );
}
