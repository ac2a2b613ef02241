import type { Lot } from '@ruisetu/domain/lot';
import { type BoardFilters, doesLotFit } from '@ruisetu/domain/matching';
import { useEffect, useMemo, useState } from 'react';

import type { LiveQuery } from '../../hooks/useLiveQuery';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { queryBoard } from '../../services/queries';

/** More cards than fill a phone's screen. */
const SCREEN_LOT_COUNT = 8;

export function useBoardLots(filters: BoardFilters): LiveQuery<Lot> {
  const spec = queryBoard(filters);
  const isWholeBoard = spec.filters.length === 1;
  const { items, hasMore, hasError, loadMore } = useSavedQuery('board', spec, isWholeBoard);
  const [targetCount, setTargetCount] = useState(SCREEN_LOT_COUNT);
  const fittingLots = useMemo(
    () => items?.filter((lot) => doesLotFit(lot, filters)),
    [items, filters],
  );

  // Moisture is filtered on the device, so a page may add no lot. Paging continues until it does.
  useEffect(() => {
    if (hasMore && fittingLots && fittingLots.length < targetCount) loadMore();
  }, [fittingLots, hasMore, targetCount, loadMore]);

  return {
    items: fittingLots,
    hasMore,
    hasError,
    loadMore: () => setTargetCount((fittingLots?.length ?? 0) + SCREEN_LOT_COUNT),
  };
}
