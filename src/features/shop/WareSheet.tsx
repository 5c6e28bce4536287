import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cosmeticArt } from '@/art/cosmetics';
import { stageOf } from '@/domain/creatures/growth';
import { STARTER, type SpeciesId } from '@/domain/creatures/speciesIds';
import { seasonRewardOf } from '@/domain/shop/shelf';
import { outlookOf } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { listResidents } from '@/journal/creatures/residents';
import { buyCosmetic, placeCosmetic, removeCosmetic } from '@/journal/shop/shopCommands';
import { cosmeticsOnShow, type Ware } from '@/journal/shop/shopQueries';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { useToast } from '@/ui/Toast';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { Plinth } from '../creatures/Plinth';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { TavernScene } from '../tavern/TavernScene';

/** The user's own room, with this one thing put in its place. */
function RoomPreview({ ware }: { ware: Ware }): ReactNode {
  const t = useT();
  const onShow = useRead(cosmeticsOnShow);
  const width = Math.min(useWindowDimensions().width, 520) - 40;
  return (
    <View accessible role="img" aria-label={t.shop.preview} style={{ alignSelf: 'center' }}>
      <TavernScene
        width={width}
        height={width}
        residents={[]}
        onShow={{ ...onShow, [ware.slot]: ware.id }}
        outlook={outlookOf(null)}
      />
    </View>
  );
}

export function WareSheet({
  ware,
  gold,
  onClose,
}: {
  ware: Ware;
  gold: number;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const run = useCommand();
  const toast = useToast();
  const residents = useRead(listResidents) ?? [];
  const { id, slot, price, status, spot } = ware;
  const [wearer, setWearer] = useState(slot === 'hat' && spot ? (spot as SpeciesId) : STARTER);
  const name = t.shop.names[id];
  const shown = spot !== null && (slot !== 'hat' || spot === wearer);

  const buy = async (): Promise<void> => {
    if ((await run(buyCosmetic, id, wearer))?.value.status !== 'bought') return;
    onClose();
    toast({ emblem: 'shop', text: t.shop.bought(name) });
  };
  const reward = seasonRewardOf(id);
  const footer = {
    seasonReward: reward && (
      <Notice text={t.shop.seasonReward(reward.level, t.shop.seasonMonths[reward.quarter])} />
    ),
    forSale: (
      <>
        {gold < price && <Notice text={t.shop.missing(price - gold)} />}
        <Button look="primary" label={t.shop.buy(price)} disabled={gold < price} onPress={buy} />
      </>
    ),
    owned: shown ? (
      <Button label={t.shop.remove} onPress={() => run(removeCosmetic, id)} />
    ) : (
      <Button look="primary" label={t.shop.place} onPress={() => run(placeCosmetic, id, wearer)} />
    ),
  }[status];

  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      {slot === 'hat' ? (
        <>
          <Plinth tall>
            <CreatureSprite
              species={wearer}
              stage={stageOf(residents.find((it) => it.speciesId === wearer)?.xp ?? 0)}
              scale={4}
              hat={cosmeticArt[id]}
              label={t.shop.preview}
            />
          </Plinth>
          <Choice
            scroll
            label={t.shop.wearer}
            options={residents.map(({ speciesId }) => ({
              value: speciesId,
              label: t.species[speciesId].name,
            }))}
            value={wearer}
            onChange={setWearer}
          />
        </>
      ) : (
        <RoomPreview ware={ware} />
      )}
    </Sheet>
  );
}
