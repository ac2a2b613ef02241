import type { Lot } from '@ruisetu/domain/lot';

import { type LiveQuery, useLiveQuery } from '../../hooks/useLiveQuery';
import { useProfile } from '../../hooks/useProfile';
import { querySampleQueue } from '../../services/queries';

/** The samples awaiting review, oldest first. An admin cannot review their own. */
export function useSampleQueue(): LiveQuery<Lot> {
  const adminId = useProfile().id;
  const query = useLiveQuery(querySampleQueue());
  return { ...query, items: query.items?.filter(({ sellerId }) => sellerId !== adminId) };
}
