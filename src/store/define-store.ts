import { createStore, useStore, type StoreApi } from 'zustand';
import { oncePer } from '@/lib/memo';
import type { Services } from '@/services';
import { useServices } from '@/services/context';

export type StoreOf<S> = (services: Services) => StoreApi<S>;

/** A store that is made on first use from the services that were handed in, so that it holds no global state. */
export function defineStore<S>(
  create: (set: StoreApi<S>['setState'], get: () => S, services: Services) => S,
): StoreOf<S> {
  return oncePer((services: Services) => createStore<S>((set, get) => create(set, get, services)));
}

export function hookFor<S>(storeOf: StoreOf<S>) {
  return function useSelection<T>(select: (state: S) => T): T {
    return useStore(storeOf(useServices()), select);
  };
}
