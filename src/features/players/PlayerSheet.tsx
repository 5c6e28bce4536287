import { useState, type ReactNode } from 'react';
import { nthColour, playerColours } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import { useT } from '@/i18n/useT';
import { addPlayer, editPlayer } from '@/journal/players/playerCommands';
import type { Player } from '@/journal/players/playerQueries';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { useCommand } from '../shell/useCommand';
import { useOnce } from '../shell/useOnce';
import { usePlayers } from './usePlayers';

/** Adds a player, or edits the one given. */
export function PlayerSheet({
  player,
  onClose,
}: {
  player?: Player;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const run = useCommand();
  const players = usePlayers();
  const [name, setName] = useState(player?.name ?? '');
  const [picked, setColour] = useState(player?.colour);
  const colour = picked ?? nthColour(players.all?.length ?? 0);
  const [tried, setTried] = useState(false);
  const key = fold(name);
  const namesake = players.namesake(name, player?.id);

  const save = useOnce(async () => {
    setTried(true);
    if (key === '') return;
    const saved = await (player
      ? run(editPlayer, player.id, { name, colour })
      : run(addPlayer, { name, colour }));
    if (saved) onClose();
  });

  return (
    <Sheet
      title={player ? t.players.edit : t.players.add}
      onClose={onClose}
      footer={<Button look="primary" label={t.common.save} onPress={save} />}
    >
      <Field
        label={t.players.name}
        value={name}
        onChange={setName}
        error={tried && key === '' ? t.players.nameMissing : null}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      {namesake && <Notice tone="warning" text={t.players.sameName(namesake.name)} />}
      <Choice
        label={t.players.colour}
        value={colour}
        onChange={setColour}
        options={playerColours.map((value) => ({
          value,
          label: t.players.colours[value],
          hideLabel: true,
          lead: <Avatar name={name} colour={value} size={32} />,
        }))}
      />
    </Sheet>
  );
}
