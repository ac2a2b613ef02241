import { useEffect } from 'react';

import { PAGE_SIZE, type QuerySpec } from '../services/queries';
import { useIsOnline } from '../stores/networkStore';
import { saveData, type SavedLists, useSavedDataStore } from '../stores/savedDataStore';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

type SavedItem<Name extends keyof SavedLists> = SavedLists[Name][number];

/**
 * A live query that returns the list saved under `name` until the server answers. With
 * `shouldSave`, the query's first page replaces that list.
 */
export function useSavedQuery<Name extends keyof SavedLists>(
  name: Name,
  spec: QuerySpec<SavedItem<Name>>,
  shouldSave: boolean = true,
): LiveQuery<SavedItem<Name>> {
  const isOnline = useIsOnline();
  const query = useLiveQuery(spec);
  const { items } = query;
  const savedItems = useSavedDataStore((state) => (items ? undefined : state[name]));

  useEffect(() => {
    if (items && shouldSave)
      saveData<keyof SavedLists>(name, items.slice(0, PAGE_SIZE) as SavedLists[Name]);
  }, [name, items, shouldSave]);

  if (!savedItems) return query;
  // A saved list may be stale or cut short, so its end must not read as "nothing found".
  return { ...query, items: savedItems, hasMore: isOnline || savedItems.length === PAGE_SIZE };
}
