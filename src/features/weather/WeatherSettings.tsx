import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Toggle } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useSettings } from '../settings/useSettings';
import { TownPicker } from './TownPicker';
import { WeatherNow } from './WeatherNow';

export function WeatherSettings(): ReactNode {
  const words = useT().weather;
  const [settings, change] = useSettings();
  const [picking, setPicking] = useState(false);
  if (!settings) return null;
  return (
    <Section title={words.title}>
      <WeatherNow />
      <Inline wrap gap="xs">
        <Button
          fill
          icon="pin"
          label={settings.town ? words.changeTown : words.chooseTown}
          onPress={() => setPicking(true)}
        />
        {settings.town && (
          <Button fill look="quiet" label={words.forget} onPress={() => change({ town: null })} />
        )}
      </Inline>
      <Toggle
        label={words.live}
        detail={words.liveText}
        value={settings.liveWeather}
        onChange={(liveWeather) => change({ liveWeather })}
      />
      {picking && (
        <TownPicker onPick={(town) => change({ town })} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
