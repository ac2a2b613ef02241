import {
  collection,
  endAt,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import { getFirebase } from './dependencies';
import { listenWithRetry } from './listenWithRetry';
import type { QuerySpec } from './queries';

/** Pages double up to this size, which keeps the number of listeners low in a long list. */
const MAX_PAGE_SIZE = 240;

export interface QueryResult<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface QuerySubscription {
  loadMore: () => void;
  unsubscribe: () => void;
}

interface Page<Item> {
  /** The query from this page's first item onwards. */
  openEndedQuery: Query;
  size: number | undefined;
  /** Null until the server has answered. */
  items: Item[] | null;
  lastDocument?: QueryDocumentSnapshot;
  unsubscribe?: () => void;
}

export function buildQuery(firestore: Firestore, spec: QuerySpec<unknown>): Query {
  const filters = spec.filters.map((filter) => where(...filter));
  return query(
    collection(firestore, spec.path),
    ...filters,
    ...(spec.order ? [orderBy(...spec.order)] : []),
    ...(spec.pageSize ? [limit(spec.pageSize)] : []),
  );
}

/**
 * Keeps every loaded page live. Loading a page pins the end of the previous one to its last
 * document, so an insertion cannot push an item into a gap between the two.
 */
export function watchQuery<Item extends { id: string }>(
  spec: QuerySpec<Item>,
  onResult: (result: QueryResult<Item>) => void,
  onError: () => void,
): QuerySubscription {
  const baseQuery = buildQuery(getFirebase().firestore, { ...spec, pageSize: undefined });
  const pages: Page<Item>[] = [];
  let lastPage = addPage(baseQuery, spec.pageSize);

  function emitResult(): void {
    // An item whose sort field changes is briefly on two pages.
    const itemsById = new Map(
      pages.flatMap((page) => page.items ?? []).map((item) => [item.id, item]),
    );
    const hasMore = lastPage.items === null || lastPage.items.length === lastPage.size;
    onResult({ items: [...itemsById.values()], hasMore });
  }

  function listenToPage(page: Page<Item>, pageQuery: Query): void {
    // An unchanged document keeps its object, so its memoised row does not render again.
    const itemsById = new Map<string, Item>();
    page.unsubscribe?.();
    page.unsubscribe = listenWithRetry<QuerySnapshot>(
      (onNext, onFailure) =>
        onSnapshot(pageQuery, { includeMetadataChanges: true }, onNext, onFailure),
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') itemsById.delete(doc.id);
          else itemsById.set(doc.id, doc.data() as Item);
        }
        // A snapshot from the cache is empty or partial, and must not replace the last result.
        if (snapshot.metadata.fromCache) return;
        page.items = snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []);
        page.lastDocument = snapshot.docs.at(-1);
        emitResult();
      },
      onError,
    );
  }

  function addPage(openEndedQuery: Query, size: number | undefined): Page<Item> {
    const page: Page<Item> = { openEndedQuery, size, items: null };
    pages.push(page);
    listenToPage(page, size === undefined ? openEndedQuery : query(openEndedQuery, limit(size)));
    return page;
  }

  function loadMore(): void {
    const { items, size, lastDocument, openEndedQuery } = lastPage;
    if (size === undefined || items?.length !== size) return;
    listenToPage(lastPage, query(openEndedQuery, endAt(lastDocument)));
    lastPage = addPage(
      query(baseQuery, startAfter(lastDocument)),
      Math.min(size * 2, MAX_PAGE_SIZE),
    );
  }

  return { loadMore, unsubscribe: () => pages.forEach((page) => page.unsubscribe?.()) };
}
