import { useState, type ReactNode } from 'react';
import type { IconName } from '@/art/icons';
import { useT } from '@/i18n/useT';
import { findGame, type Game } from '@/journal/games/gameChoices';
import { deleteGame, gameContents, mergeGames } from '@/journal/games/removeGame';
import { IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { useExports } from '../imports/useExports';
import { useSettings } from '../settings/useSettings';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useReadOnce } from '../shell/useRead';
import { GamePicker } from './GamePicker';

interface Asking {
  game: Game;
  onClose: () => void;
}

function DeleteQuestion({ game, onClose }: Asking): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const contents = useReadOnce(gameContents, game.id);
  if (!contents) return null;
  const losses = (['sessions', 'photos'] as const)
    .filter((what) => contents[what] > 0)
    .map((what) => t.common[what](contents[what]));
  return (
    <Dialog
      danger
      title={t.games.deleteTitle}
      text={t.games.deleteQuestion(game.title, losses)}
      action={t.common.delete}
      onClose={onClose}
      onConfirm={async () => (await run(deleteGame, game.id)) && go.back()}
    >
      {contents.timerRunning && <Notice tone="warning" text={t.games.timerGoesToo} />}
    </Dialog>
  );
}

function MergeQuestion({ game, keptId, onClose }: Asking & { keptId: string }): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const kept = useReadOnce(findGame, keptId);
  if (!kept) return null;
  return (
    <Dialog
      title={t.games.mergeAction}
      text={t.games.mergeQuestion(game.title, kept.title)}
      action={t.games.mergeAction}
      onClose={onClose}
      onConfirm={async () =>
        (await run(mergeGames, game.id, keptId)) && go.replace('game', { id: keptId })
      }
    />
  );
}

/** The buttons in the header of a game's screen, and what they ask. */
export function GameActions({ game }: { game: Game }): ReactNode {
  const t = useT();
  const go = useGo();
  const { chronicle } = useExports();
  const [settings] = useSettings();
  const [asking, setAsking] = useState<'menu' | 'delete' | 'into' | { keptId: string } | null>(
    null,
  );
  const close = (): void => setAsking(null);
  const item = (icon: IconName, title: string, act: () => unknown): ReactNode => (
    <Row
      title={title}
      lead={<Icon name={icon} colour="amber" />}
      onPress={() => {
        close();
        return act();
      }}
    />
  );
  return (
    <>
      <IconButton
        icon="edit"
        label={t.common.edit}
        onPress={() => go.to('editGame', { id: game.id })}
      />
      <IconButton icon="trash" label={t.common.delete} onPress={() => setAsking('delete')} />
      <IconButton icon="more" label={t.games.moreActions} onPress={() => setAsking('menu')} />
      {asking === 'menu' && (
        <Sheet title={t.games.moreActions} onClose={close}>
          <Stack gap="none">
            {settings?.catalogueLookup &&
              item('globe', t.games.catalogue.now, () =>
                go.to('editGame', { id: game.id, lookUp: 'now' }),
              )}
            {item('share', t.common.share, () =>
              go.to('share', { card: 'game', subject: game.id }),
            )}
            {item('note', t.imports.chronicle, () => chronicle(game.id))}
            {item('merge', t.games.merge, () => setAsking('into'))}
          </Stack>
        </Sheet>
      )}
      {asking === 'delete' && <DeleteQuestion game={game} onClose={close} />}
      {asking === 'into' && (
        <GamePicker
          title={t.games.mergeInto}
          except={game.id}
          onPick={(keptId) => setAsking({ keptId })}
          onClose={close}
        />
      )}
      {asking && typeof asking === 'object' && (
        <MergeQuestion game={game} keptId={asking.keptId} onClose={close} />
      )}
    </>
  );
}
