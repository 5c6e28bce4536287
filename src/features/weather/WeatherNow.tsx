import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { GLASS } from '@/art/room/layout';
import { drawView } from '@/art/room/view';
import { outlookOf } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Shapes } from '@/ui/shapes';
import { sizes } from '@/ui/tokens';
import { useWeather } from './useWeather';

/** What the window shows and where that comes from. */
export function WeatherNow(): ReactNode {
  const words = useT().weather;
  const { town, weather, summary } = useWeather();
  const origin = weather?.live ? words.isLive : words.isTypical;
  const lack = !town ? words.noTownText : weather === null ? words.unknown : null;
  return (
    <>
      <Row
        testID="weather"
        title={summary ?? words.noTown}
        detail={weather ? origin : lack}
        lead={<Shapes paths={drawView(outlookOf(weather), 0)} {...GLASS} pixel={sizes.pixel} />}
      />
      {weather?.live && (
        <Button
          look="quiet"
          icon="link"
          label="Open-Meteo.com"
          onPress={() => Linking.openURL('https://open-meteo.com/')}
        />
      )}
    </>
  );
}
