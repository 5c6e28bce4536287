import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { CatalogueHit } from '@/platform/catalogue/Catalogue';
import { useOffline } from '@/platform/network';
import { Emblem, Icon } from '@/ui/Icon';
import { Panel } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useLookup } from './useCatalogue';

const MOST_SHOWN = 6;

/** What the catalogue has for a title. Null is a title that is not to be looked up. */
export function CatalogueResults({
  title,
  onPick,
}: {
  title: string | null;
  onPick: (hit: CatalogueHit) => unknown;
}): ReactNode {
  const { catalogue } = useT().games;
  const offline = useOffline();
  const found = useLookup(offline ? null : title);
  if (offline) return <Notice text={catalogue.offline} />;
  if (found === 'idle') return null;
  if (found === 'unavailable') return <Notice tone="warning" text={catalogue.unavailable} />;
  if (found === 'searching' || found.length === 0) {
    return (
      <Text variant="small" colour="muted" role="status">
        {found === 'searching' ? catalogue.searching : catalogue.nothing}
      </Text>
    );
  }
  return (
    <Panel gap="none">
      {found.slice(0, MOST_SHOWN).map((hit) => (
        <Row
          key={hit.id}
          testID="catalogue-result"
          title={hit.title}
          detail={[
            hit.year !== null && !hit.description?.includes(String(hit.year)) && hit.year,
            hit.description,
          ]
            .filter(Boolean)
            .join(' · ')}
          lead={<Emblem name={hit.kind ?? 'games'} />}
          trail={<Icon name="download" colour="amber" scale={1.5} />}
          onPress={() => onPick(hit)}
        />
      ))}
      <Text variant="small" colour="muted" align="right">
        {catalogue.credit}
      </Text>
    </Panel>
  );
}
