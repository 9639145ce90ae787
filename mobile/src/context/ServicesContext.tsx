import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import type { Adapters } from '../adapters';
import { type AppServices, startAppServices } from './appServices';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Renders `children` once the stored session, preferences and cache are loaded. */
export function ServicesProvider({ adapters, children }: ServicesProviderProps): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const startup = startAppServices(adapters);
    void startup.then(setServices);
    return () => {
      void startup.then(({ stopServices }) => stopServices());
    };
  }, [adapters]);

  return (
    services && (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    )
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
