import { useState, type ReactNode } from 'react';
import { fold } from '@/domain/text/fold';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import type { GameLabel } from '@/journal/games/gameChoices';
import { linkableApps, linkApp, namesake } from '@/journal/usage/links';
import { refreshStretches } from '@/journal/usage/refreshStretches';
import type { InstalledApp, UsageSource } from '@/platform/usage/UsageSource';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { Emblem } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { GamePicker } from '../games/GamePicker';
import { useCommand } from '../shell/useCommand';
import { useReadOnce } from '../shell/useRead';

interface Chosen {
  app: InstalledApp;
  /** The journal's game of the same name. */
  same: GameLabel | null;
  browsing?: boolean;
}

/** First the app, and then the journal's game that it is. */
export function AppPicker({
  usage,
  onClose,
}: {
  usage: UsageSource;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const words = t.phone.games;
  const run = useCommand();
  const apps = useReadOnce(linkableApps, usage);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Chosen | null>(null);

  if (chosen) {
    const { app, same, browsing } = chosen;
    const link = async (gameId: string | null): Promise<void> => {
      onClose();
      if (await run(linkApp, app, gameId)) await run(refreshStretches, usage);
    };
    if (browsing) return <GamePicker title={app.label} onPick={link} onClose={onClose} />;
    return (
      <Sheet title={app.label} onClose={() => setChosen(null)}>
        {same && (
          <Button look="primary" label={words.linkTo(same.title)} onPress={() => link(same.id)} />
        )}
        <Button
          look={same ? 'plain' : 'primary'}
          label={words.linkAsNew}
          onPress={() => link(null)}
        />
        <Button
          label={words.linkToOther}
          onPress={() => setChosen({ ...chosen, browsing: true })}
        />
      </Sheet>
    );
  }

  const choose = async (app: InstalledApp): Promise<void> =>
    setChosen({ app, same: (await run(namesake, app))?.value ?? null });
  return (
    <Sheet tall title={words.link} onClose={onClose}>
      <SearchField value={search} onChange={setSearch} />
      <List
        flush
        pages={{ items: apps?.filter(({ label }) => fold(label).includes(fold(search))) }}
        keyExtractor={({ packageName }) => packageName}
        empty={<Text colour="muted">{t.common.nothingFound}</Text>}
        row={(app) => (
          <Row
            title={app.label}
            detail={app.usedMs >= MINUTE ? words.lately(t.format.duration(app.usedMs)) : null}
            lead={<Emblem name={app.isGame ? 'games' : 'phone'} />}
            onPress={() => choose(app)}
          />
        )}
      />
    </Sheet>
  );
}
