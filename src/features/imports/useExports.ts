import { today } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import type { Journal } from '@/journal/journal';
import { useCommand } from '../shell/useCommand';

async function share(
  journal: Journal,
  name: string,
  ending: 'csv' | 'md',
  text: string,
): Promise<void> {
  const { shareBytes } = await import('@/platform/sharing/shareBytes');
  const type = ending === 'csv' ? 'text/csv' : 'text/markdown';
  await shareBytes(
    `${name}-${today(journal.clock)}.${ending}`,
    type,
    new TextEncoder().encode(text),
  );
}

interface ExportActions {
  csv(what: 'sessions' | 'games'): Promise<unknown>;
  chronicle(gameId: string): Promise<unknown>;
}

export function useExports(): ExportActions {
  const t = useT();
  const run = useCommand();
  return {
    csv: (what) =>
      run(async (journal) => {
        const { sessionsCsv, gamesCsv } = await import('@/journal/exports/spreadsheets');
        await share(
          journal,
          what,
          'csv',
          await (what === 'games' ? gamesCsv : sessionsCsv)(journal, t),
        );
      }),
    chronicle: (gameId) =>
      run(async (journal) => {
        const { chronicle } = await import('@/journal/exports/chronicle');
        const game = await findGame(journal, gameId);
        if (game) await share(journal, 'chronicle', 'md', await chronicle(journal, game, t));
      }),
  };
}
