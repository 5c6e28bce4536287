import { lazy, type ComponentType } from 'react';
import { MoreScreen } from '@/features/more/MoreScreen';
import type { RouteName, ScreenProps } from '@/features/shell/routes';

type ScreenOf<Name extends RouteName> = ComponentType<ScreenProps<Name>>;

/** A screen whose code is loaded when it is first opened. */
function later<Export extends string, Props>(
  load: () => Promise<Record<Export, ComponentType<Props>>>,
  name: Export,
): ComponentType<Props> {
  return lazy(async () => ({ default: (await load())[name] })) as ComponentType<Props>;
}

export const screens: { [Name in RouteName]?: ScreenOf<Name> } = {
  more: MoreScreen,
  settings: later(() => import('@/features/settings/SettingsScreen'), 'SettingsScreen'),
};
