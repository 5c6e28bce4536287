import { memo, useState, type ReactNode } from 'react';
import { gameKinds, gameStatuses } from '@/domain/games/game';
import { useT } from '@/i18n/useT';
import {
  librarySorts,
  libraryWords,
  listGames,
  type LibraryFilter,
  type LibraryGame,
} from '@/journal/games/library';
import { Button, IconButton } from '@/ui/Button';
import { Chips, optionsOf } from '@/ui/Chip';
import { SearchField } from '@/ui/Field';
import { OptionFilter } from '@/ui/FilterChip';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { usePages, useRead, useReadAhead } from '../shell/useRead';
import { GameCover } from './GameCover';
import { Rating } from './Rating';

const GameRow = memo(function GameRow({ game }: { game: LibraryGame }): ReactNode {
  const t = useT();
  const go = useGo();
  const standing = (
    <Stack gap="xs" align="flex-end">
      {(game.totalMs > 0 || game.sessions > 0) && (
        <Text variant="button" colour="amberLight">
          {game.totalMs > 0 ? t.format.duration(game.totalMs) : t.common.sessions(game.sessions)}
        </Text>
      )}
      <Rating rating={game.rating} />
    </Stack>
  );
  return (
    <Row
      testID="game-row"
      title={game.title}
      detail={`${game.platform ?? t.common.kinds[game.kind]} · ${t.common.statuses[game.status]}`}
      lead={<GameCover game={game} size={48} />}
      trail={standing}
      onPress={() => go.to('game', { id: game.id })}
    />
  );
});

function Filters({
  filter,
  change,
}: {
  filter: LibraryFilter;
  change: (part: LibraryFilter) => void;
}): ReactNode {
  const t = useT();
  const words = useRead(libraryWords);
  return (
    <Stack gap="xs">
      <SearchField value={filter.search ?? ''} onChange={(search) => change({ search })} />
      <Chips bare scroll label={t.sessions.filters}>
        <OptionFilter
          label={t.games.status}
          options={optionsOf(gameStatuses, t.common.statuses)}
          value={filter.status}
          onChange={(status) => change({ status })}
        />
        <OptionFilter
          label={t.games.kind}
          options={optionsOf(gameKinds, t.common.kinds)}
          value={filter.kind}
          onChange={(kind) => change({ kind })}
        />
        <OptionFilter
          label={t.games.sort}
          options={optionsOf(librarySorts, t.games.sorts)}
          value={filter.sort}
          onChange={(sort) => change({ sort })}
        />
        <OptionFilter
          label={t.games.platform}
          options={optionsOf(words?.platforms ?? [])}
          value={filter.platform}
          onChange={(platform) => change({ platform })}
        />
        <OptionFilter
          label={t.games.tag}
          options={optionsOf(words?.tags ?? [])}
          value={filter.tag}
          onChange={(tag) => change({ tag })}
        />
      </Chips>
    </Stack>
  );
}

export function GamesScreen(): ReactNode {
  const t = useT();
  const go = useGo();
  const [filter, setFilter] = useState<LibraryFilter | null>(null);
  const pages = usePages(listGames, filter ?? {});
  useReadAhead(libraryWords);
  const add = (): void => go.to('newGame');
  const filtered = Object.values(filter ?? {}).some(Boolean);
  return (
    <Screen
      layout="list"
      title={t.shell.tabs.games}
      actions={<IconButton icon="plus" colour="amber" label={t.games.add} onPress={add} />}
    >
      <List
        pages={pages}
        keyExtractor={(game) => game.id}
        header={
          (filter !== null || Boolean(pages.items?.length)) && (
            <Filters filter={filter ?? {}} change={(part) => setFilter({ ...filter, ...part })} />
          )
        }
        row={(game) => <GameRow game={game} />}
        empty={
          filtered ? (
            <EmptyState emblem="games" title={t.common.nothingFound} text={t.games.noMatch} />
          ) : (
            <EmptyState emblem="games" {...t.games.empty}>
              <Button look="primary" icon="plus" label={t.games.addFirst} onPress={add} />
              <Button look="quiet" label={t.games.orImport} onPress={() => go.to('import')} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
