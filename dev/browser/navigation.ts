import { CommonActions, getStateFromPath } from '@react-navigation/native';
import { LINKING } from '@/app/navigation/linking';
import { navigationRef } from '@/lib/navigation/navigationRef';

/** Opens the screen of `path` as a tap does. A change of the address would remount every screen. */
function navigateToPath(path: string): void {
  const route = getStateFromPath(path, LINKING.config)?.routes.at(-1);
  if (!route) throw new Error(`No screen has the path ${path}`);
  const tabName = route.state?.routes[0]?.name;
  const params = tabName ? { screen: tabName } : route.params;
  navigationRef.dispatch(
    CommonActions.navigate(route.name, params, { pop: true })
  );
}

/** Gives the browser tests `window.navigateToPath`. */
export function exposeNavigation(): void {
  Object.assign(window, { navigateToPath });
}
