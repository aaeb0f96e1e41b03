import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

export function useIsOnline() {
  return useStore(useServices().network, (state) => state.isOnline);
}
