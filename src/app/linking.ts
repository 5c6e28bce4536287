import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { links, stackOf, tabs } from '@/features/shell/routes';

const flat = { screens: Object.assign({}, ...Object.values(links)) as Record<string, string> };

/**
 * Any screen can be opened in any tab, and has one link all the same. A link opens its screen
 * over the first screen of its own tab, so that there is somewhere to go back to.
 */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['gamesessiondiary://'],
  getStateFromPath(path) {
    const route = getStateFromPath(path, flat)?.routes.at(-1);
    const tab = route && tabs.find((it) => route.name in links[it]);
    if (!route || !tab) return undefined;
    const opened = { name: route.name, params: route.params, path };
    const routes = route.name === tab ? [opened] : [{ name: tab }, opened];
    return { routes: [{ name: stackOf(tab), state: { index: routes.length - 1, routes } }] };
  },
  getPathFromState(state) {
    const focused = findFocusedRoute(state);
    // A tab's stack has no state of its own until something is opened in it.
    const tab = tabs.find((it) => stackOf(it) === focused?.name);
    return tab || !focused ? `/${tab ?? ''}` : getPathFromState({ routes: [focused] }, flat);
  },
};
