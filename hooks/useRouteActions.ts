import { StackActions, useNavigation, useRoute, type StackActionType } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootStackParamList } from '@/types/navigation';

type OpenRoute = <RouteName extends keyof RootStackParamList>(
  routeName: RouteName,
  params: RootStackParamList[RouteName],
) => void;

interface RouteActions {
  /** Always adds a route, even above one with the same name. */
  pushRoute: OpenRoute;
  replaceRoute: OpenRoute;
  closeRoute: () => void;
}

/**
 * Navigation for use after an await. replaceRoute and closeRoute act on this screen's own route, and do
 * nothing once it has gone; navigation.replace and goBack act on whichever route is on top by then.
 */
export function useRouteActions(): RouteActions {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  return useMemo(() => {
    function dispatchToOwnRoute(action: StackActionType): void {
      const state = navigation.getState();
      if (!state?.routes.some((route) => route.key === routeKey)) return;
      navigation.dispatch({ ...action, target: state.key });
    }

    return {
      pushRoute: (routeName, params) => navigation.dispatch(StackActions.push(routeName, params)),
      replaceRoute: (routeName, params) => dispatchToOwnRoute(StackActions.replace(routeName, params)),
      closeRoute: () => dispatchToOwnRoute(StackActions.pop()),
    };
  }, [navigation, routeKey]);
}
