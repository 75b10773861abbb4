import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Roster } from '@/domain/roster/types';

import type { AppStore } from './createAppStore';
import { selectRoster } from './selectors';
import type { AppState } from './state';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

/** `selector` must return a stable value. Wrap one that builds an array or object in `useShallow`. */
export function useSelector<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), selector);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useRoster(rosterId: string): Roster {
  return useSelector((state) => selectRoster(state, rosterId));
}
