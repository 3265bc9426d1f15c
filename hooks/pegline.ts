import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Pegline } from '@/core/pegline';
import type { SettingValues } from '@/core/storage/settings';
import type { Snapshot } from '@/core/storage/snapshot';

export const PeglineContext = createContext<Pegline | null>(null);

export function usePegline(): Pegline {
  const pegline = useContext(PeglineContext);
  if (!pegline) throw new Error('The library is not open.');
  return pegline;
}

/** A live query. The component redraws only when the result differs, compared one level deep. */
export function useRecords<Result>(query: (snapshot: Snapshot) => Result): Result {
  return useStore(usePegline().store, useShallow(query));
}

export function useSetting<Name extends keyof SettingValues>(name: Name): SettingValues[Name] {
  return useStore(usePegline().settings, (values) => values[name]);
}

export const useIsPro = (): boolean => useSetting('entitlement').isPro;
