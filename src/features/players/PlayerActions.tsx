import { useState, type ReactNode } from 'react';
import { ME } from '@/domain/players/player';
import { useT } from '@/i18n/useT';
import { mergePlayers } from '@/journal/players/mergePlayers';
import { archivePlayer, deletePlayer } from '@/journal/players/playerCommands';
import type { Player } from '@/journal/players/playerQueries';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { PlayerPicker } from './PlayerPicker';
import { usePlayers } from './usePlayers';

export function PlayerActions({ player }: { player: Player }): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const { sitter } = usePlayers();
  const [asking, setAsking] = useState<'whom' | 'delete' | { keptId: string } | null>(null);
  const close = (): void => setAsking(null);
  const merge = async (keptId: string): Promise<void> => {
    if (!(await run(mergePlayers, player.id, keptId))) return;
    toast({ text: t.players.merged });
    if (keptId === ME) go.back();
    else go.replace('player', { id: keptId });
  };
  const archive = async (): Promise<void> => {
    if ((await run(archivePlayer, player.id, !player.archived)) && !player.archived)
      toast({ text: t.players.archivedNote, undo: () => run(archivePlayer, player.id, false) });
  };
  return (
    <Inline wrap gap="xs">
      <Button fill icon="merge" label={t.players.merge} onPress={() => setAsking('whom')} />
      {!player.hasHistory ? (
        <Button
          fill
          look="danger"
          icon="trash"
          label={t.common.delete}
          onPress={() => setAsking('delete')}
        />
      ) : (
        <Button
          fill
          icon="archive"
          label={player.archived ? t.players.unarchive : t.players.archive}
          onPress={archive}
        />
      )}
      {asking === 'whom' && (
        <PlayerPicker
          title={t.players.mergeWith}
          offers={({ id }) => id !== player.id}
          onPick={(keptId) => setAsking({ keptId })}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Dialog
          danger
          title={t.common.delete}
          text={t.players.deleteQuestion(player.name)}
          action={t.common.delete}
          onClose={close}
          onConfirm={async () => (await run(deletePlayer, player.id)) && go.back()}
        />
      )}
      {asking && typeof asking === 'object' && (
        <Dialog
          title={t.players.merge}
          text={t.players.mergeQuestion(player.name, sitter({ playerId: asking.keptId }).name)}
          action={t.players.merge}
          onClose={close}
          onConfirm={() => merge(asking.keptId)}
        />
      )}
    </Inline>
  );
}
