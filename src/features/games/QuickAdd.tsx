import { useState, type ReactNode } from 'react';
import { gameKinds, type GameKind } from '@/domain/games/game';
import { useT } from '@/i18n/useT';
import { addFoundGame } from '@/journal/games/addFoundGame';
import { addGame } from '@/journal/games/addGame';
import type { CatalogueHit } from '@/platform/catalogue/Catalogue';
import { Button } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chip';
import { Emblem } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { useSettings } from '../settings/useSettings';
import { useCommand } from '../shell/useCommand';
import { useOnce } from '../shell/useOnce';
import { CatalogueResults } from './CatalogueResults';
import { fetchDetails } from './useCatalogue';

/** Makes a game of a picker's text. That text also searches the shelf, so it is sent only on request. */
export function QuickAdd({
  title,
  onAdded,
}: {
  title: string;
  onAdded: (gameId: string) => unknown;
}): ReactNode {
  const t = useT();
  const run = useCommand();
  const mayLookUp = useSettings()[0]?.catalogueLookup;
  const [lookUp, setLookUp] = useState<{ title: string; kindless?: CatalogueHit } | null>(null);
  const asked = lookUp?.title === title ? lookUp : null;

  const add = useOnce(async (kind: GameKind, hit: CatalogueHit | undefined) => {
    const added = await (hit ? run(addFoundGame, hit, kind) : run(addGame, { title, kind }));
    if (!added) return;
    onAdded(added.value);
    if (hit) await run(fetchDetails, added.value, hit, t.language);
  });
  const pick = (hit: CatalogueHit): unknown =>
    hit.kind ? add(hit.kind, hit) : setLookUp({ title, kindless: hit });

  return (
    <Stack gap="m">
      {mayLookUp && !asked && (
        <Button icon="globe" label={t.games.catalogue.now} onPress={() => setLookUp({ title })} />
      )}
      {asked && !asked.kindless && <CatalogueResults title={title} onPick={pick} />}
      <Chips label={t.play.addNamed(asked?.kindless?.title ?? title)}>
        {gameKinds.map((kind) => (
          <Chip
            key={kind}
            label={t.common.kinds[kind]}
            lead={<Emblem name={kind} scale={1.5} />}
            onPress={() => add(kind, asked?.kindless)}
          />
        ))}
      </Chips>
    </Stack>
  );
}
