import { useState, type ReactNode } from 'react';
import { fold } from '@/domain/text/fold';
import { useT } from '@/i18n/useT';
import { addPlayer } from '@/journal/players/playerCommands';
import type { Player } from '@/journal/players/playerQueries';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useCommand } from '../shell/useCommand';
import { useOnce } from '../shell/useOnce';
import { usePlayers } from './usePlayers';

export interface PlayerPickerProps {
  title: string;
  /** Which players are offered. */
  offers: (player: Player) => boolean;
  /** Lets a typed name become a new player. */
  adds?: boolean;
  onPick: (playerId: string) => unknown;
  /** Called after a pick too. */
  onClose: () => void;
}

export function PlayerPicker({
  title,
  offers,
  adds,
  onPick,
  onClose,
}: PlayerPickerProps): ReactNode {
  const t = useT();
  const run = useCommand();
  const players = usePlayers();
  const [search, setSearch] = useState('');
  const key = fold(search);
  // The archived are not offered for a new table, but can still be found by name.
  const listed = (player: Player): boolean =>
    key === '' ? !(adds && player.archived) : (player.searchKey || fold(player.name)).includes(key);
  const found = players.all?.filter((player) => offers(player) && listed(player));
  const namesake = players.namesake(search);
  const canAdd = adds && key !== '';

  const pick = (id: string): unknown => {
    onClose();
    return onPick(id);
  };
  const add = useOnce(async () => {
    const added = await run(addPlayer, { name: search });
    if (added) pick(added.value);
  });
  const submit = (): unknown =>
    namesake ? offers(namesake) && pick(namesake.id) : canAdd && add();

  // Under the matches, so that a known player is met before the button that would double them.
  const adding = (
    <Stack style={{ paddingVertical: space.xs }}>
      {namesake && (
        <Text variant="small" colour="amber">
          {t.players.sameName(namesake.name)}
        </Text>
      )}
      <Button
        icon="plus"
        look={namesake ? 'plain' : 'primary'}
        label={t.players.addNamed(search.trim())}
        onPress={add}
      />
    </Stack>
  );

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        label={adds ? t.players.findOrAdd : undefined}
        value={search}
        onChange={setSearch}
        onSubmitEditing={submit}
        autoCapitalize="words"
        autoFocus={found?.length === 0}
      />
      <List
        flush
        pages={{ items: found }}
        keyExtractor={(player) => player.id}
        empty={
          !canAdd && (
            <Text colour="muted">{adds ? t.players.typeToAdd : t.common.nothingFound}</Text>
          )
        }
        ListFooterComponent={canAdd ? adding : null}
        row={(player) => (
          <Row
            title={player.name}
            detail={player.archived ? t.players.archived : null}
            spoken={player.name}
            lead={<Avatar name={player.name} colour={player.colour} />}
            trail={null}
            onPress={() => pick(player.id)}
          />
        )}
      />
    </Sheet>
  );
}
