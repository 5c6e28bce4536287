import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { listCompanions, type Companion } from '@/journal/players/company';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { usePages } from '../shell/useRead';
import { PlayerSheet } from './PlayerSheet';

function CompanionRow({ companion }: { companion: Companion }): ReactNode {
  const t = useT();
  const go = useGo();
  const { id, name, colour, archived, sessions, activeMs, wins, losses, draws } = companion;
  const together =
    sessions > 0
      ? [t.format.duration(activeMs), t.common.sessions(sessions)]
      : [t.players.nothingShared];
  return (
    <Row
      testID="player-row"
      title={name}
      detail={(archived ? [t.players.archived, ...together] : together).join(' · ')}
      lead={<Avatar name={name} colour={archived ? null : colour} size={44} />}
      trail={
        wins + losses + draws > 0 && (
          <Text variant="button" colour="amberLight">
            {t.players.recordOf(wins, losses, draws)}
          </Text>
        )
      }
      onPress={() => go.to('player', { id })}
    />
  );
}

export function PlayersScreen(): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const pages = usePages(listCompanions, search);
  const nobody = search === '' && pages.items?.length === 0;
  return (
    <Screen
      layout="list"
      title={t.shell.more.players}
      footer={
        <Button look="primary" icon="plus" label={t.players.add} onPress={() => setAdding(true)} />
      }
    >
      <List
        pages={pages}
        keyExtractor={(companion) => companion.id}
        header={!nobody && <SearchField value={search} onChange={setSearch} />}
        empty={
          <EmptyState
            emblem="players"
            {...(nobody ? t.players.empty : { title: t.common.nothingFound })}
          />
        }
        row={(companion) => <CompanionRow companion={companion} />}
      />
      {adding && <PlayerSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
