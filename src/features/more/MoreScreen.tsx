import type { ReactNode } from 'react';
import type { EmblemName } from '@/art/emblems';
import { useT } from '@/i18n/useT';
import { Emblem } from '@/ui/Icon';
import { Panel } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';

const menu = [
  { section: 'journalSection', routes: ['journal', 'players', 'album'] },
  { section: 'tavernSection', routes: ['bestiary', 'quests', 'trophies', 'shop'] },
  { section: 'appSection', routes: ['settings', 'import', 'about'] },
] as const;

export function MoreScreen(): ReactNode {
  const t = useT();
  const go = useGo();
  return (
    <Screen title={t.shell.tabs.more}>
      {menu.map(({ section, routes }) => (
        <Section key={section} title={t.shell.more[section]}>
          <Panel gap="none" style={{ paddingVertical: 0 }}>
            {routes.map((route) => {
              const emblem: EmblemName = route === 'trophies' ? 'trophy' : route;
              return (
                <Row
                  key={route}
                  title={t.shell.more[route]}
                  lead={<Emblem name={emblem} />}
                  onPress={() => go.to(route)}
                />
              );
            })}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}
