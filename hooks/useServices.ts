import { createContext, useContext } from 'react';

import type { ServiceContext } from '@/services/serviceContext';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
