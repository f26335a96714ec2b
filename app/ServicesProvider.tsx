import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { ServiceContext } from '@/services/serviceContext';
import { openDatabase } from '@/services/storage/openDatabase';
import type { AppServices } from '@/types/services';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';

type DatabaseState =
  { status: 'opening' } | { status: 'failed'; error: unknown } | { status: 'open'; context: ServiceContext };

interface ServicesProviderProps {
  services: AppServices;
  onReady?: () => void;
  children: ReactNode;
}

/** Opens the database, then provides the services to children. */
export function ServicesProvider({
  services,
  onReady,
  children,
}: ServicesProviderProps): ReactElement | null {
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    openDatabase(services.openConnection).then(
      (database) => setState({ status: 'open', context: { ...services, database } }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [isOpening, services]);

  useEffect(() => {
    if (!isOpening) onReady?.();
  }, [isOpening, onReady]);

  if (state.status === 'opening') return null;
  if (state.status === 'failed') {
    return <DatabaseErrorScreen error={state.error} onRetry={() => setState({ status: 'opening' })} />;
  }
  return <ServicesContext value={state.context}>{children}</ServicesContext>;
}
