import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { ServiceContext } from '@/services/serviceContext';

import { useServices } from './useServices';

type QueryState<Data> = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; data: Data };

export type Query<Data> = QueryState<Data> & { reloadData: () => void };

/**
 * Runs loadData when the screen gains focus, when the app returns to the foreground and when loadData
 * changes. The previous data stays visible during a reload. loadData must be referentially stable.
 */
export function useFocusQuery<Data>(loadData: (services: ServiceContext) => Promise<Data>): Query<Data> {
  const services = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const latestRequestId = useRef(0);

  const reloadData = useCallback(async () => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const nextState = await loadData(services).then(
      (data): QueryState<Data> => ({ status: 'loaded', data }),
      (): QueryState<Data> => ({ status: 'failed' }),
    );
    if (requestId === latestRequestId.current) setState(nextState);
  }, [loadData, services]);

  useFocusEffect(
    useCallback(() => {
      reloadData();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') reloadData();
      });
      return () => subscription.remove();
    }, [reloadData]),
  );

  return { ...state, reloadData };
}
