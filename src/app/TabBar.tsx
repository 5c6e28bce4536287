import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TimerBar } from '@/features/play/TimerBar';
import { tabs } from '@/features/shell/routes';
import { useGo } from '@/features/shell/useGo';
import { useT } from '@/i18n/useT';
import { Emblem } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { BarText } from '@/ui/TextRoom';
import { colours, sizes, space } from '@/ui/tokens';
import { SampleBar } from './SampleBar';

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

/** Along the bottom on a phone, and down the side at a desk. */
export function TabBar({ state, insets, side }: BottomTabBarProps & { side: boolean }): ReactNode {
  const t = useT();
  const go = useGo();
  // Play and the finish form show the time themselves.
  const showsTime = ['playTab', 'play', 'finish'].includes(findFocusedRoute(state)?.name ?? '');
  if (useKeyboardShown() && !side) return null;
  return (
    <View
      role="navigation"
      style={side ? [styles.side, { paddingTop: insets.top + space.s }] : undefined}
    >
      <BarText>
        <SampleBar />
        {!showsTime && <TimerBar />}
      </BarText>
      <View
        role="tablist"
        style={side ? styles.sideTabs : [styles.bottomTabs, { paddingBottom: insets.bottom }]}
      >
        {tabs.map((tab, index) => {
          const selected = index === state.index;
          return (
            <Tap
              key={tab}
              role="tab"
              label={t.shell.tabs[tab]}
              aria-selected={selected}
              onPress={() => go.to(tab)}
              style={[side ? styles.sideTab : styles.bottomTab, selected && styles.selected]}
            >
              <Emblem name={tab} />
              <Text
                variant={side ? 'heading' : 'label'}
                colour={selected ? 'amber' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t.shell.tabs[tab]}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomTabs: {
    flexDirection: 'row',
    backgroundColor: colours.timberDark,
    borderTopWidth: sizes.pixel,
    borderColor: colours.timberLight,
  },
  bottomTab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.xs,
    paddingBottom: space.xs,
    borderTopWidth: sizes.pixel,
    borderColor: 'transparent',
  },
  side: {
    width: 220,
    flexDirection: 'column-reverse',
    backgroundColor: colours.timberDark,
    borderRightWidth: sizes.pixel,
    borderColor: colours.timberLight,
  },
  sideTabs: { flex: 1 },
  sideTab: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderLeftWidth: space.xs,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colours.timber, borderColor: colours.amber },
});
