import type { ReactNode } from 'react';
import { Toggle } from '@/ui/Row';
import { useSettings } from './useSettings';

export function SettingToggle({
  setting,
  ...texts
}: {
  setting: 'breakReminder' | 'catalogueLookup';
  label: string;
  detail: string;
}): ReactNode {
  const [settings, change] = useSettings();
  return (
    settings && (
      <Toggle
        {...texts}
        value={settings[setting]}
        onChange={(value) => change({ [setting]: value })}
      />
    )
  );
}
