import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootStackParamList } from '@/types/navigation';

type ReplaceRoute = <RouteName extends keyof RootStackParamList>(
  routeName: RouteName,
  params: RootStackParamList[RouteName],
) => void;

/**
 * Returns a function that replaces this screen's own route, or does nothing once the route has gone.
 * navigation.replace acts on whichever route is on top, and that can change during a write.
 */
export function useReplaceRoute(): ReplaceRoute {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) =>
      navigation.dispatch((state) => ({ ...StackActions.replace(routeName, params), target: state.key })),
    [navigation],
  );
}
