import noop from 'lodash/noop';
import { useMemo, useRef, useState, type RefObject } from 'react';

import { browse, EVERYTHING, idsIn, isSort, type Query, type Section } from '@/core/library/browse';
import { usePegline, useRecords } from '@/hooks/pegline';

import type { GridHandle } from './art-grid';

interface Browser {
  query: Query;
  sections: Section[];
  /** The pieces that match, each once. */
  ids: string[];
  /** For the grid, which returns to its top when the query changes. */
  gridRef: RefObject<GridHandle | null>;
  change(patch: Partial<Query>): void;
  /** Drops the search and the filters. The sort stays. */
  clear(): void;
}

/** The state of a searchable grid of the library, or of the part of it that `offers` lets through. */
export function useBrowser(offers?: (id: string) => boolean): Browser {
  const { settings } = usePegline();
  const [query, setQuery] = useState((): Query => {
    const sort = settings.getState().librarySort;
    return isSort(sort) ? { ...EVERYTHING, sort } : EVERYTHING;
  });
  const gridRef = useRef<GridHandle>(null);
  const sections = useRecords(useMemo(() => browse(query, offers), [query, offers]));
  const change = (patch: Partial<Query>): void => {
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (patch.sort && !offers) settings.update({ librarySort: patch.sort }).catch(noop);
    setQuery((before) => ({ ...before, ...patch }));
  };
  const clear = (): void =>
    change({ text: '', childId: undefined, albumId: undefined, year: undefined, favourites: false });
  return { query, sections, ids: idsIn(sections), gridRef, change, clear };
}
