import type { ReactNode } from 'react';
import type { EmblemName } from '@/art/emblems';
import { useT } from '@/i18n/useT';
import { backupIsDue } from '@/journal/backup/reminder';
import { Button } from '@/ui/Button';
import { Emblem } from '@/ui/Icon';
import { Panel } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Screen } from '../shell/Screen';
import { useSample } from '../shell/sample';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';

const menu = [
  { section: 'journalSection', routes: ['journal', 'players', 'album'] },
  { section: 'tavernSection', routes: ['bestiary', 'quests', 'trophies', 'shop'] },
  { section: 'appSection', routes: ['settings', 'import', 'about'] },
] as const;

export function MoreScreen(): ReactNode {
  const t = useT();
  const go = useGo();
  const sample = useSample();
  const due = useRead(backupIsDue);
  return (
    <Screen title={t.shell.tabs.more}>
      {due && !sample.shown && (
        <Panel look="lit" style={{ paddingVertical: 0 }}>
          <Row
            title={t.backup.section}
            detail={t.backup.due}
            lead={<Emblem name="backup" />}
            onPress={() => go.to('settings', { section: 'backup' })}
          />
        </Panel>
      )}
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
      {!sample.shown && (
        <Button
          look="quiet"
          icon="eye"
          label={t.backup.sample.open}
          onPress={() => sample.show(true)}
        />
      )}
    </Screen>
  );
}
