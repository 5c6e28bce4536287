import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { outlookOf } from '@/domain/weather/sky';
import { useT } from '@/i18n/useT';
import { seatByFire, type FireSeat } from '@/journal/creatures/fireSeats';
import { tavernNow, type TavernNow } from '@/journal/creatures/tavernNow';
import { Stack } from '@/ui/layout';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/Text';
import { colours, space } from '@/ui/tokens';
import { ResidentPicker } from '../creatures/ResidentPicker';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { usePageTitle } from '../shell/usePageTitle';
import { useRead } from '../shell/useRead';
import { useWeather } from '../weather/useWeather';
import { WeatherSheet } from '../weather/WeatherSheet';
import { Greeting } from './Greeting';
import { MorningReport } from './MorningReport';
import { GoldSign, Signposts } from './Signs';
import { TavernScene } from './TavernScene';
import { newcomers } from './whereabouts';

/** The points that the signs take at the top and at the bottom. */
const SIGN_BAND = 60;

const BARE: TavernNow = { residents: [], gold: 0, onShow: {}, toClaim: false };

export function TavernScreen(): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const { top } = useSafeAreaInsets();
  const read = useRead(tavernNow);
  // The bare room is built, unseen, while the journal is being read.
  const { residents, gold, onShow, toClaim } = read ?? BARE;
  const { town, weather, summary } = useWeather();
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [seat, setSeat] = useState<FireSeat | null>(null);
  const [atWindow, setAtWindow] = useState(false);
  const floor = useRef<ComponentRef<typeof ScrollView>>(null);

  const title = t.shell.tabs.tavern;
  usePageTitle(title);
  const atDoor = newcomers(residents)[0]?.speciesId;
  useEffect(() => {
    if (atDoor) floor.current?.scrollTo({ y: 0, animated: false });
  }, [atDoor]);

  return (
    <View
      role="main"
      testID="tavern"
      style={styles.screen}
      // On the web a covered screen measures zero, which must not throw the drawing away.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {!read && <Loading />}
      {size && (
        <View aria-hidden={!read} style={[StyleSheet.absoluteFill, !read && styles.unseen]}>
          <ScrollView
            ref={floor}
            testID={read && 'tavern-scene'}
            bounces={false}
            overScrollMode="never"
            showsVerticalScrollIndicator={false}
          >
            <TavernScene
              width={size.width}
              height={size.height}
              covered={{ top: top + SIGN_BAND, bottom: SIGN_BAND }}
              residents={residents}
              onShow={onShow}
              outlook={outlookOf(weather)}
              actions={{
                windowLabel: t.weather.window(summary),
                onWindow: () => (town ? setAtWindow(true) : go.to('settings')),
                onSeat: setSeat,
                onResident: (id) => go.to('creature', { id }),
              }}
            />
            <Text
              variant="heading"
              colour="amberLight"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.title, { top: top + space.m }]}
            >
              {title}
            </Text>
          </ScrollView>
          <View style={[styles.purse, { top: top + space.xs }]}>
            <GoldSign gold={gold} />
          </View>
          <Stack gap="xs" style={styles.foot}>
            <MorningReport residents={residents} />
            <ScrollView alwaysBounceVertical={false}>
              <Greeting residents={residents} gold={gold} />
            </ScrollView>
            <Signposts toClaim={toClaim} />
          </Stack>
        </View>
      )}
      {seat && (
        <ResidentPicker
          title={t.tavern.fire.whoSits}
          text={t.tavern.fire.why}
          residents={residents}
          onPick={(species) => run(seatByFire, species, seat)}
          onClose={() => setSeat(null)}
        />
      )}
      {atWindow && <WeatherSheet onClose={() => setAtWindow(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
  unseen: { opacity: 0 },
  title: { position: 'absolute', left: space.l },
  purse: { position: 'absolute', right: space.s },
  foot: {
    position: 'absolute',
    bottom: space.s,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    maxHeight: '88%',
    paddingHorizontal: space.xs,
    pointerEvents: 'box-none',
  },
});
