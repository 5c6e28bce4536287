import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cosmeticArt } from '@/art/cosmetics';
import { gridSize } from '@/art/pixels';
import { prices, type CosmeticId } from '@/domain/shop/cosmetics';
import { dayParts } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { readShop, type Ware } from '@/journal/shop/shopQueries';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { Section } from '@/ui/Section';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { Tiles } from '@/ui/Tiles';
import { space } from '@/ui/tokens';
import { useFirstDrawing } from '@/ui/useFirstDrawing';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { Plinth } from '../creatures/Plinth';
import { PendingScreen, Screen } from '../shell/Screen';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { GoldSign } from '../tavern/Signs';
import { WareSheet } from './WareSheet';

const ART = 64;

function WareTile({ ware, onPress }: { ware: Ware; onPress: () => void }): ReactNode {
  const t = useT();
  const art = cosmeticArt[ware.id];
  const { width, height } = gridSize(art);
  const tag = {
    forSale: t.format.number(ware.price),
    seasonReward: t.shop.seasonal,
    owned: ware.spot ? t.shop.onShow : t.shop.owned,
  }[ware.status];
  return (
    <Tap testID="ware" label={null} onPress={onPress} style={styles.tile}>
      <Plinth>
        <View style={styles.art}>
          <PixelArt grid={art} scale={Math.min(4, Math.floor(ART / Math.max(width, height)))} />
        </View>
      </Plinth>
      <Text variant="small" align="center" style={styles.name}>
        {t.shop.names[ware.id]}
      </Text>
      <Inline gap="xs" justify="center">
        {ware.status === 'forSale' && <Emblem name="coin" scale={1} />}
        <Text
          variant="label"
          colour={
            ({ forSale: 'amberLight', seasonReward: 'info', owned: 'good' } as const)[ware.status]
          }
        >
          {tag}
        </Text>
      </Inline>
    </Tap>
  );
}

function Shelves({
  wares,
  onOpen,
}: {
  wares: Ware[];
  onOpen: (id: CosmeticId) => void;
}): ReactNode {
  const t = useT();
  const first = useFirstDrawing();
  return prices.slice(0, first ? 1 : undefined).map((price) => (
    <Section key={price} title={t.shop.shelves[price]}>
      <Tiles least={96}>
        {wares.map(
          (ware) =>
            ware.price === price && (
              <WareTile key={ware.id} ware={ware} onPress={() => onOpen(ware.id)} />
            ),
        )}
      </Tiles>
    </Section>
  ));
}

export function ShopScreen(): ReactNode {
  const t = useT();
  const { date } = dayParts(useToday());
  const shop = useRead(readShop);
  const [openId, setOpenId] = useState<CosmeticId | null>(null);
  if (!shop) return <PendingScreen title={t.shell.more.shop} record={shop} />;
  const opened = shop.wares.find(({ id }) => id === openId);
  return (
    <Screen title={t.shell.more.shop} actions={<GoldSign gold={shop.gold} />}>
      <Inline align="flex-end">
        <CreatureSprite species="goblin" stage={1} scale={3} label={t.species.goblin.name} />
        <Panel fill look="timber">
          <Text>{t.shop.patter[date % t.shop.patter.length]}</Text>
        </Panel>
      </Inline>
      <Shelves wares={shop.wares} onOpen={setOpenId} />
      {opened && <WareSheet ware={opened} gold={shop.gold} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  tile: { flexGrow: 1, justifyContent: 'flex-start', paddingBottom: space.s },
  art: { height: ART, justifyContent: 'flex-end' },
});
