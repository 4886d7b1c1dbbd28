import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../database/settings';
import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires an enclosing ServicesContext');
  return services;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.store, settings => settings[name]);
}
