import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useGo } from '../shell/useGo';
import { WeatherNow } from './WeatherNow';

export function WeatherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const go = useGo();
  const openSettings = (): void => {
    onClose();
    go.to('settings');
  };
  return (
    <Sheet
      title={t.weather.outside}
      onClose={onClose}
      footer={<Button label={t.weather.openSettings} onPress={openSettings} />}
    >
      <WeatherNow />
    </Sheet>
  );
}
