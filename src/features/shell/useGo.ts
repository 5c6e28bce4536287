import {
  CommonActions,
  NavigationContainerRefContext,
  NavigationContext,
  StackActions,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import { isTab, stackOf, type RouteName, type Routes } from './routes';

type Open = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
) => void;

export interface Go {
  /** Opens a screen over this one, or switches to a tab. */
  to: Open;
  /** Opens a screen instead of this one. */
  replace: Open;
  back(): void;
}

/** A parameter without a value would stand in the link as the word "undefined". */
function given(params: object | undefined): object | undefined {
  return (
    params && Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined))
  );
}

/** Works in a screen and in whatever floats over the screens. */
export function useGo(): Go {
  const screen = use(NavigationContext);
  const root = use(NavigationContainerRefContext);
  return useMemo(() => {
    const navigation = screen ?? root;
    return {
      to(name, ...[params]) {
        navigation?.dispatch(
          isTab(name)
            ? CommonActions.navigate(stackOf(name), { screen: name, params, pop: true })
            : CommonActions.navigate(name, given(params)),
        );
      },
      replace: (name, ...[params]) => navigation?.dispatch(StackActions.replace(name, params)),
      back() {
        // A double tap must not close the screen underneath as well.
        if (navigation?.isFocused()) navigation.goBack();
      },
    };
  }, [screen, root]);
}
