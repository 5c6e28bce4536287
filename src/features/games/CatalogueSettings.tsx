import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Toggle } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useSettings } from '../settings/useSettings';

export function CatalogueSettings(): ReactNode {
  const { catalogue } = useT().games;
  const [settings, change] = useSettings();
  return (
    <Section title={catalogue.section}>
      {settings && (
        <Toggle
          label={catalogue.setting}
          detail={catalogue.settingHint}
          value={settings.catalogueLookup}
          onChange={(catalogueLookup) => change({ catalogueLookup })}
        />
      )}
    </Section>
  );
}
