import type { Lot } from '@ruisetu/domain/lot';

import { useSavedDataStore } from '../stores/savedDataStore';
import { type LiveDocument, useLiveDocument } from './useLiveDocument';

/** Returns the live lot, or its saved copy until the server answers. */
export function useLot(lotId: string): LiveDocument<Lot> {
  const { data, hasError } = useLiveDocument('lots', lotId);
  const savedLot = useSavedDataStore(({ board = [], ownLots = [] }) =>
    [...board, ...ownLots].find((lot) => lot.id === lotId),
  );
  return { data: data === undefined ? savedLot : data, hasError };
}
