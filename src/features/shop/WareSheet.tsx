import { useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { cosmeticArt } from '@/art/cosmetics';
import { artOnShow } from '@/art/cosmetics/onShow';
import { layOutRoom } from '@/art/room/layout';
import { stageOf } from '@/domain/creatures/growth';
import { STARTER, type SpeciesId } from '@/domain/creatures/speciesIds';
import type { CosmeticId } from '@/domain/shop/cosmetics';
import { seasonRewardOf, type RoomSlot } from '@/domain/shop/shelf';
import { outlookOf } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { listResidents } from '@/journal/creatures/residents';
import { buyCosmetic, placeCosmetic, removeCosmetic } from '@/journal/shop/shopCommands';
import { cosmeticsOnShow, type Ware } from '@/journal/shop/shopQueries';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { frames } from '@/ui/frame';
import { Stack } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { Plinth } from '../creatures/Plinth';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { Room } from '../tavern/Room';

const SCALE = 4;
/** In the room's pixels. It holds the widest rug and fits the narrowest phone. */
const CLOSE_UP = { width: 68, height: 52 };
const layout = layOutRoom({ width: 0, height: 0, headroom: 0, legroom: 10, residents: 0 });

/** The edge of a view that is centred on a thing and stays inside the room. */
function edge(at: number, size: number, view: number, room: number): number {
  return Math.max(0, Math.min(room - view, Math.round(at + (size - view) / 2)));
}

/** A close view of the user's own room, with this one thing put in its place. */
function RoomPreview({ id, slot }: { id: CosmeticId; slot: RoomSlot }): ReactNode {
  const t = useT();
  const onShow = useRead(cosmeticsOnShow);
  const pixel = PixelRatio.roundToNearestPixel(SCALE);
  const place = layout.places[slot];
  const left = -edge(place.x, place.width, CLOSE_UP.width, layout.width) * pixel;
  const top = -edge(place.y, place.height, CLOSE_UP.height, layout.height) * pixel;
  const present = onShow?.[slot] ?? id;
  return (
    <Stack align="center">
      <View accessible role="img" aria-label={t.shop.preview} style={frames.timber}>
        <View
          style={{
            width: CLOSE_UP.width * pixel,
            height: CLOSE_UP.height * pixel,
            overflow: 'hidden',
          }}
        >
          <View style={{ left, top, width: layout.width * pixel }}>
            <Room
              layout={layout}
              pixel={pixel}
              decor={artOnShow({ ...onShow, [slot]: id })}
              feet={[]}
              doorOpen={false}
              {...outlookOf(null)}
            />
          </View>
        </View>
      </View>
      {present !== id && (
        <Text variant="small" colour="muted" align="center">
          {t.shop.replaces(t.shop.names[present])}
        </Text>
      )}
    </Stack>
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
      <Button
        label={slot === 'hat' ? t.shop.takeOff : t.shop.remove}
        onPress={() => run(removeCosmetic, id)}
      />
    ) : (
      <Button
        look="primary"
        label={slot === 'hat' ? t.shop.putOn : t.shop.place}
        onPress={() => run(placeCosmetic, id, wearer)}
      />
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
        <RoomPreview id={id} slot={slot} />
      )}
    </Sheet>
  );
}
