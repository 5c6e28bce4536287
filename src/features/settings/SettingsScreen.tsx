import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Choice } from '@/ui/Chip';
import { Section } from '@/ui/Section';
import { BackupSettings } from '../backup/BackupSettings';
import type { ScreenProps } from '../shell/routes';
import { useSample } from '../shell/sample';
import { Screen } from '../shell/Screen';
import { WeatherSettings } from '../weather/WeatherSettings';
import { SettingToggle } from './SettingToggle';
import { useSettings } from './useSettings';

/** Each language goes by its own name, so that it can be found from the other. */
const languages = [
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
] as const;

export function SettingsScreen({ route }: ScreenProps<'settings'>): ReactNode {
  const t = useT();
  const backup = !useSample().shown && <BackupSettings />;
  const backupFirst = route.params?.section === 'backup';
  const [, change] = useSettings();
  return (
    <Screen title={t.shell.more.settings}>
      {backupFirst && backup}
      <Section title={t.shell.language}>
        <Choice
          bare
          label={t.shell.language}
          options={languages}
          value={t.language}
          onChange={(language) => change({ language })}
        />
      </Section>
      <WeatherSettings />
      <Section title={t.phone.breaks.section}>
        <SettingToggle
          setting="breakReminder"
          label={t.phone.breaks.setting}
          detail={t.phone.breaks.settingHint}
        />
      </Section>
      <Section title={t.games.catalogue.section}>
        <SettingToggle
          setting="catalogueLookup"
          label={t.games.catalogue.setting}
          detail={t.games.catalogue.settingHint}
        />
      </Section>
      {!backupFirst && backup}
    </Screen>
  );
}
