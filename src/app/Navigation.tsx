import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { stackOf, tabs, type Tab } from '@/features/shell/routes';
import { colours, sizes } from '@/ui/tokens';
import { linking } from './linking';
import { Overlays } from './Overlays';
import { ScreenGuard } from './ScreenGuard';
import { preloadScreens, screens } from './screens';
import { TabBar } from './TabBar';

/** By then the tavern has been drawn. */
const PRELOAD_AFTER_MS = 400;

// Without it a browser keeps hidden tabs laid out, and within the keyboard's reach.
if (!screensEnabled()) enableScreens();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.ground, primary: colours.amber },
};

/** Every tab can hold every screen, so the tabs and the timer never go out of sight. */
function TabStack({ tab }: { tab: Tab }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={tab}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route }) => (
        <ScreenGuard key={JSON.stringify(route.params)}>{children}</ScreenGuard>
      )}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

/** With `finishing`, a session waits on its form, and a launch without a link returns to it. */
export const Navigation = memo(function Navigation({
  finishing,
}: {
  finishing: boolean;
}): ReactNode {
  const root = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready && finishing && root.getCurrentRoute()?.path === undefined)
      root.dispatch(CommonActions.navigate(stackOf('play')));
  }, [root, ready, finishing]);
  const insets = useSafeAreaInsets();
  const side = useWindowDimensions().width >= sizes.desk;
  useEffect(() => {
    // A screen that cannot be loaded now says so when it is opened.
    const timeout = setTimeout(
      () => void preloadScreens().catch(() => undefined),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timeout);
  }, []);
  return (
    <NavigationContainer
      ref={root}
      onReady={() => setReady(true)}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Overlays>
        <Tabs.Navigator
          screenOptions={{
            headerShown: false,
            popToTopOnBlur: true,
            tabBarPosition: side ? 'left' : 'bottom',
            // Tabs along the bottom keep the screens clear of the system's bar. Those at the side do not.
            sceneStyle: side && { paddingBottom: insets.bottom, paddingRight: insets.right },
          }}
          tabBar={(props) => <TabBar {...props} side={side} />}
        >
          {tabs.map((tab) => (
            <Tabs.Screen key={tab} name={stackOf(tab)}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </Overlays>
    </NavigationContainer>
  );
});
