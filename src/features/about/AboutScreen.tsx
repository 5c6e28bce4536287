import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { STARTER } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { Screen } from '../shell/Screen';
import fontLicence from './fontLicence.json';

const credits = [
  { use: 'wikidata', name: 'Wikidata, CC0', link: 'https://www.wikidata.org' },
  { use: 'wikipedia', name: 'Wikipedia, Wikimedia Commons', link: 'https://www.wikipedia.org' },
  { use: 'geonames', name: 'GeoNames, CC BY 4.0', link: 'https://www.geonames.org' },
  { use: 'dwd', name: 'Deutscher Wetterdienst, CC BY 4.0', link: 'https://www.dwd.de' },
  { use: 'openMeteo', name: 'Open-Meteo, CC BY 4.0', link: 'https://open-meteo.com' },
] as const;

export function AboutScreen(): ReactNode {
  const t = useT();
  const [reading, setReading] = useState(false);
  return (
    <Screen title={t.shell.more.about}>
      <Stack align="center">
        <CreatureSprite species={STARTER} stage={1} scale={4} />
        <Text variant="heading" colour="amberLight" align="center">
          {t.common.appName}
        </Text>
        <Text variant="small" colour="muted">
          {t.about.version(Constants.expoConfig?.version ?? '')}
        </Text>
        <Text align="center">{t.about.text}</Text>
      </Stack>
      <Section title={t.about.credits}>
        <Stack gap="none">
          {credits.map(({ use, name, link }) => (
            <Row
              key={use}
              role="link"
              title={name}
              detail={t.about.uses[use]}
              trail={<Icon name="link" colour="hint" scale={1.5} />}
              onPress={() => Linking.openURL(link)}
            />
          ))}
          <Row
            title="Press Start 2P, Tiny5, SIL OFL 1.1"
            detail={t.about.uses.fonts}
            onPress={() => setReading(true)}
          />
        </Stack>
      </Section>
      {reading && (
        <Sheet title={t.about.uses.fonts} onClose={() => setReading(false)}>
          <Text variant="small">{fontLicence.join('\n\n')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
