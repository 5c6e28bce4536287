import { useMemo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { artOnShow } from '@/art/cosmetics/onShow';
import { boxAt, layOutRoom, MIN_ROOM_WIDTH } from '@/art/room/layout';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Outlook } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { fireSeats, type FireSeat } from '@/journal/creatures/fireSeats';
import type { Resident } from '@/journal/creatures/residents';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { sizes } from '@/ui/tokens';
import { placed } from './placed';
import { Residents } from './Residents';
import { Room } from './Room';
import { newcomers, whereabouts } from './whereabouts';

/** A short screen gets smaller pixels until this many of them fit, or until they are 2 points. */
const WANTED_HEIGHT = 240;
const SEAT = { width: 30, height: 26 };

export interface TavernSceneProps {
  /** In points. The scene is taller when its residents need more floor. */
  width: number;
  height: number;
  /** Points that lie under something else, at the top and at the bottom. */
  covered?: { top: number; bottom: number };
  residents: readonly Resident[];
  onShow: Parameters<typeof artOnShow>[0];
  outlook: Outlook;
  /** Without these the scene is only a picture. */
  actions?: {
    windowLabel: string;
    onWindow: () => void;
    onSeat: (seat: FireSeat) => void;
    onResident: (species: SpeciesId) => void;
  };
}

/** Points to an art pixel: a whole number of the screen's own pixels, so that nothing blurs. */
function pixelFor(width: number, height: number): number {
  const fitting = Math.min(width / MIN_ROOM_WIDTH, Math.max(sizes.pixel, height / WANTED_HEIGHT));
  return Math.max(1, Math.floor(fitting * PixelRatio.get() + 1e-6)) / PixelRatio.get();
}

export function TavernScene({
  width,
  height,
  covered: { top, bottom } = { top: 16, bottom: 8 },
  residents,
  onShow,
  outlook,
  actions,
}: TavernSceneProps): ReactNode {
  const t = useT();
  const pixel = pixelFor(width, height);
  const count = residents.length;
  const layout = useMemo(
    () =>
      layOutRoom({
        width: Math.ceil(width / pixel),
        height: Math.ceil(height / pixel),
        headroom: Math.ceil(top / pixel),
        legroom: Math.ceil(bottom / pixel),
        residents: count,
      }),
    [width, height, top, bottom, pixel, count],
  );
  const art = useMemo(() => artOnShow(onShow), [onShow]);
  const feet = useMemo(
    () => whereabouts(residents, layout).map(({ foot }) => foot),
    [residents, layout],
  );
  // Rounding the room up to whole pixels must not make it scroll.
  const overhang = layout.height * pixel - height;
  const emptySeats = fireSeats.filter((seat) => !residents.some((it) => it.fireSeat === seat));
  return (
    <View
      style={{ width, height: overhang < pixel ? height : height + overhang, overflow: 'hidden' }}
    >
      <Room
        layout={layout}
        pixel={pixel}
        decor={art}
        feet={feet}
        doorOpen={newcomers(residents).length > 0}
        {...outlook}
      />
      {actions && (
        <Tap
          testID="tavern-window"
          label={actions.windowLabel}
          onPress={actions.onWindow}
          style={placed(layout.windows[0], pixel)}
        >
          {null}
        </Tap>
      )}
      {actions &&
        emptySeats.map((seat) => {
          const { x, y } = layout.seats[seat - 1] ?? layout.seats[0];
          return (
            <Tap
              key={seat}
              label={t.tavern.fire.emptySeat(seat)}
              onPress={() => actions.onSeat(seat)}
              style={[placed(boxAt({ x, y: y + 8 }, SEAT), pixel), { alignItems: 'center' }]}
            >
              <Icon name="plus" colour="amberLight" scale={pixel / 2} />
            </Tap>
          );
        })}
      <Residents
        residents={residents}
        layout={layout}
        pixel={pixel}
        inView={height / pixel}
        hats={art}
        onPress={actions?.onResident}
      />
    </View>
  );
}
