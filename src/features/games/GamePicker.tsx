import { useState, type ReactNode } from 'react';
import { fold } from '@/domain/text/fold';
import { useT } from '@/i18n/useT';
import { gameChoices, type GameChoice } from '@/journal/games/gameChoices';
import { SearchField } from '@/ui/Field';
import { List } from '@/ui/List';
import { Row, type RowProps } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { GameCover } from './GameCover';
import { QuickAdd } from './QuickAdd';
import { useToday } from '../shell/useJournal';
import { usePages } from '../shell/useRead';

export function GameChoiceRow({
  game,
  ...row
}: { game: GameChoice } & Omit<RowProps, 'title'>): ReactNode {
  const t = useT();
  const today = useToday();
  const played = game.lastDay ? t.format.day(game.lastDay, today) : t.play.neverPlayed;
  return (
    <Row
      title={game.title}
      detail={`${t.common.kinds[game.kind]} · ${played}`}
      lead={<GameCover game={game} size={48} />}
      {...row}
    >
      {game.stopNote !== null && (
        <Text variant="small" colour="amberLight" numberOfLines={2}>
          {game.stopNote}
        </Text>
      )}
    </Row>
  );
}

export interface GamePickerProps {
  title?: string;
  /** Lets a typed title become a new game. */
  adds?: boolean;
  /** A game that is not offered. */
  except?: string;
  onPick: (gameId: string) => unknown;
  /** Called after a pick too. */
  onClose: () => void;
  /** Above the list. */
  children?: ReactNode;
}

export function GamePicker({
  title,
  adds,
  except,
  onPick,
  onClose,
  children,
}: GamePickerProps): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const { items, more } = usePages(gameChoices, search);
  const key = fold(search);
  const canAdd = adds && key !== '' && !items?.some((game) => fold(game.title) === key);

  const pick = (id: string): unknown => {
    onClose();
    return onPick(id);
  };

  return (
    <Sheet tall title={title ?? t.play.pickGame} onClose={onClose}>
      <SearchField
        label={adds ? t.play.findOrAdd : undefined}
        value={search}
        onChange={setSearch}
      />
      {children}
      <List
        flush
        pages={{ items: items?.filter((game) => game.id !== except), more }}
        keyExtractor={(game) => game.id}
        empty={
          !canAdd && <Text colour="muted">{adds ? t.play.typeToAdd : t.common.nothingFound}</Text>
        }
        row={(game) => (
          <GameChoiceRow
            game={game}
            spoken={game.title}
            trail={null}
            onPress={() => pick(game.id)}
          />
        )}
        ListFooterComponent={canAdd ? <QuickAdd title={search.trim()} onAdded={pick} /> : null}
      />
    </Sheet>
  );
}
