import { useCallback, useEffect, useRef, useState } from 'react';

import type { QuerySpec } from '../services/queries';
import { type QueryResult, type QuerySubscription, watchQuery } from '../services/watchQuery';
import { useSessionStore } from '../stores/sessionStore';

export interface LiveQuery<Item> {
  /** Undefined until the first result. A listener error keeps the last result. */
  items: Item[] | undefined;
  hasMore: boolean;
  hasError: boolean;
  loadMore: () => void;
}

interface State<Item> extends Partial<QueryResult<Item>> {
  serializedSpec: string;
  hasError: boolean;
}

export function useLiveQuery<Item extends { id: string }>(spec: QuerySpec<Item>): LiveQuery<Item> {
  // Callers build `spec` on each render, so it is compared by value.
  const serializedSpec = JSON.stringify(spec);
  const isAuthConfirmed = useSessionStore((session) => session.isAuthConfirmed);
  const [state, setState] = useState<State<Item>>();
  const subscription = useRef<QuerySubscription>(null);

  useEffect(() => {
    if (!isAuthConfirmed) return undefined;
    let lastResult: QueryResult<Item> | undefined;
    subscription.current = watchQuery(
      JSON.parse(serializedSpec) as QuerySpec<Item>,
      (result) => {
        lastResult = result;
        setState({ ...result, serializedSpec, hasError: false });
      },
      () => setState({ ...lastResult, serializedSpec, hasError: true }),
    );
    return subscription.current.unsubscribe;
  }, [serializedSpec, isAuthConfirmed]);

  const loadMore = useCallback(() => subscription.current?.loadMore(), []);
  const current = state?.serializedSpec === serializedSpec ? state : undefined;
  return {
    items: current?.items,
    hasMore: current?.hasMore ?? false,
    hasError: current?.hasError ?? false,
    loadMore,
  };
}
