/** Opens routes of the rendered app directly, without pressing through its menus. */
import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

/** The outermost component with a `navigation` and a `route` prop belongs to the root stack. */
function getRootNavigation(): NavigationProp<ParamListBase> {
  const [scene] = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route, {
    deep: false,
  });
  return scene!.props.navigation;
}

/** The routes that are registered in the current session state. */
export function listRouteNames() {
  return getRootNavigation().getState().routeNames;
}

export async function waitUntilLoaded() {
  const client: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  await waitFor(
    () => {
      expect(client.isFetching() + client.isMutating()).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    },
    { interval: 10 },
  );
}

/** Replaces the stack with one route, and waits for its data. */
export async function openRoute(name: string, params?: object) {
  await act(() => {
    getRootNavigation().reset({ routes: [{ name, params }] });
    return Promise.resolve();
  });
  await waitUntilLoaded();
}
