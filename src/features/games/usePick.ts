import { useRef, useState } from 'react';
import { withFound, type Facts, type GameForm } from '@/domain/games/gameForm';
import { useT } from '@/i18n/useT';
import { fillInGame } from '@/journal/games/covers';
import type { CatalogueHit } from '@/platform/catalogue/Catalogue';
import { useCommand } from '../shell/useCommand';
import { useJournal } from '../shell/useJournal';
import type { Change } from '../shell/useKept';
import { detailsOf, downloadCover } from './useCatalogue';

export interface Pick {
  pick(hit: CatalogueHit): Promise<void>;
  /** From now on, details that arrive go to the saved game instead of the form. */
  markSaved(): void;
  picked: CatalogueHit | null;
  failed: boolean;
}

/** Fills the form from a catalogue hit at once, and again as its details and its cover come. */
export function usePick(gameId: string, change: Change<GameForm>): Pick {
  const { language } = useT();
  const run = useCommand();
  const journal = useJournal();
  const saved = useRef(false);
  const [picked, setPicked] = useState<CatalogueHit | null>(null);
  const [failed, setFailed] = useState(false);

  const fill = async (hit: CatalogueHit, facts: Partial<Facts>): Promise<void> => {
    if (saved.current) await run(fillInGame, gameId, hit.id, facts);
    else change((form) => (form.catalogueId === hit.id ? withFound(form, facts) : {}));
  };

  const pick = async (hit: CatalogueHit): Promise<void> => {
    setPicked(hit);
    setFailed(false);
    const known: Partial<Facts> = {
      ...(hit.kind && { kind: hit.kind }),
      year: String(hit.year ?? ''),
      genres: hit.genres,
      maker: '',
      cover: { path: null, source: null },
    };
    change((form) => ({ ...withFound(form, known), title: hit.title, catalogueId: hit.id }));
    const details = await detailsOf(hit, language);
    if (!details) return setFailed(true);
    await fill(hit, details);
    const { source } = details.cover;
    // Once the game is saved, its own screen fetches the cover.
    const path = source && !saved.current && (await downloadCover(journal, source));
    if (path) await fill(hit, { cover: { path, source } });
  };

  return { pick, picked, failed, markSaved: () => void (saved.current = true) };
}
