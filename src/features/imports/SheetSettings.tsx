import { useState, type ReactNode } from 'react';
import { gameKinds } from '@/domain/games/game';
import { dateOrders } from '@/domain/imports/dates';
import type { FileChoices, ReadFile } from '@/domain/imports/readFile';
import { roles as allRoles, type Role } from '@/domain/imports/sheet/roles';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Choice, optionsOf } from '@/ui/Chip';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';

interface SheetSettingsProps {
  sheet: NonNullable<ReadFile['sheet']>;
  /** Our own export says each game's kind. */
  ours: boolean;
  onCorrect: (choices: FileChoices) => void;
}

const units = ['minutes', 'hours', 'seconds'] as const;

export function SheetSettings({
  sheet: { grid, layout, kind },
  ours,
  onCorrect,
}: SheetSettingsProps): ReactNode {
  const t = useT();
  const words = t.imports;
  const { roles, question } = layout;
  const [mapping, setMapping] = useState(question?.about === 'gameColumn');
  const [edited, setEdited] = useState<number | null>(null);
  const columns = grid.headings
    .map((heading, at) => ({
      at,
      name: heading || words.column(at + 1),
      sample: grid.rows.find(({ cells }) => cells[at])?.cells[at]?.slice(0, 60),
    }))
    .filter(({ sample }) => sample);
  const unused = columns.filter(({ at }) => !roles[at]).map(({ name }) => name);
  const assign = (column: number, role: Role | null): void => {
    setEdited(null);
    onCorrect({ roles: { [column]: role } });
  };
  const dateChoice = (
    <Choice
      bare={question?.about === 'dateOrder'}
      label={words.dateOrder}
      options={optionsOf(dateOrders, words.dateOrders)}
      value={question?.about === 'dateOrder' ? null : layout.dateOrder}
      onChange={(dateOrder) => onCorrect({ dateOrder })}
    />
  );

  return (
    <>
      {question && (
        <Notice
          tone="warning"
          text={words.questions[question.about]('sample' in question ? question.sample : '')}
        >
          {question.about === 'dateOrder' && dateChoice}
          {question.about === 'lengthUnit' && (
            <Choice
              bare
              label={words.columns}
              options={optionsOf<Role>(units, words.roles)}
              value={null}
              onChange={(unit) => assign(question.column, unit)}
            />
          )}
        </Notice>
      )}
      {!ours && (
        <Choice
          label={words.kind}
          options={optionsOf(gameKinds, t.common.kinds)}
          value={kind}
          onChange={(chosen) => onCorrect({ kind: chosen })}
        />
      )}
      {unused.length > 0 && !mapping && (
        <Text variant="small" colour="amberLight">
          {words.unusedColumns(unused.join(', '))}
        </Text>
      )}
      <Button
        look="quiet"
        icon={mapping ? 'up' : 'down'}
        label={words.columns}
        onPress={() => setMapping(!mapping)}
      />
      {mapping && (
        <Stack gap="none">
          {columns.map(({ at, name, sample }) => (
            <Row key={at} title={name} detail={sample} onPress={() => setEdited(at)}>
              <Text variant="small" colour={roles[at] ? 'good' : 'amberLight'}>
                {roles[at] ? words.roles[roles[at]] : words.unused}
              </Text>
            </Row>
          ))}
          {roles.includes('date') && question?.about !== 'dateOrder' && dateChoice}
        </Stack>
      )}
      {edited !== null && (
        <Sheet title={words.column(edited + 1)} onClose={() => setEdited(null)}>
          <Choice<Role | 'unused'>
            label={grid.headings[edited] || words.columns}
            options={[
              { value: 'unused', label: words.unused },
              ...optionsOf(allRoles, words.roles),
            ]}
            value={roles[edited] ?? 'unused'}
            onChange={(role) => assign(edited, role === 'unused' ? null : role)}
          />
        </Sheet>
      )}
    </>
  );
}
