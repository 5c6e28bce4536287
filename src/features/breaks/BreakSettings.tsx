import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Toggle } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useSettings } from '../settings/useSettings';

export function BreakSettings(): ReactNode {
  const words = useT().phone.breaks;
  const [settings, change] = useSettings();
  if (!settings) return null;
  return (
    <Section title={words.section}>
      <Toggle
        label={words.setting}
        detail={words.settingHint}
        value={settings.breakReminder}
        onChange={(breakReminder) => change({ breakReminder })}
      />
    </Section>
  );
}
