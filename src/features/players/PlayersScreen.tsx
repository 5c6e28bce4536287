import { memo, useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { hasRecord, listCompanions, type Companion } from '@/journal/players/company';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { usePages } from '../shell/useRead';
import { describeTally } from '../stats/view';
import { PlayerSheet } from './PlayerSheet';

const CompanionRow = memo(function CompanionRow({
  companion,
}: {
  companion: Companion;
}): ReactNode {
  const t = useT();
  const go = useGo();
  const { id, name, colour, archived, sessions, wins, losses, draws } = companion;
  const together = sessions > 0 ? describeTally(companion, t) : t.players.nothingShared;
  return (
    <Row
      testID="player-row"
      title={name}
      detail={archived ? `${t.players.archived} · ${together}` : together}
      lead={<Avatar name={name} colour={archived ? null : colour} size={44} />}
      trail={
        hasRecord(companion) && (
          <Text variant="button" colour="amberLight">
            {t.players.recordOf(wins, losses, draws)}
          </Text>
        )
      }
      onPress={() => go.to('player', { id })}
    />
  );
});

export function PlayersScreen(): ReactNode {
  const t = useT();
  // Null until it is typed in, so that clearing a vain search never takes its field away.
  const [search, setSearch] = useState<string | null>(null);
  const [adding, setAdding] = useState(false);
  const pages = usePages(listCompanions, search ?? '');
  const nobody = search === null && pages.items?.length === 0;
  const header = (
    <Stack gap="xs" style={{ paddingBottom: space.xs }}>
      <SearchField value={search ?? ''} onChange={setSearch} />
      {pages.items?.some(hasRecord) && (
        <Text variant="small" colour="muted" align="right">
          {t.players.record}
        </Text>
      )}
    </Stack>
  );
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
        header={!nobody && header}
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
