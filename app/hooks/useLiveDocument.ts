import { useEffect, useState } from 'react';

import type { DocumentTypes } from '../services/queries';
import { watchDocument } from '../services/watchDocument';

export interface LiveDocument<Document> {
  /** Undefined until loaded; null if the document does not exist. */
  data: Document | null | undefined;
  hasError: boolean;
}

/** With a null `id` there is no listener and `data` is null. */
export function useLiveDocument<Collection extends keyof DocumentTypes>(
  collection: Collection,
  id: string | null,
): LiveDocument<DocumentTypes[Collection]> {
  const [state, setState] = useState<LiveDocument<DocumentTypes[Collection]> & { id: string }>();

  useEffect(() => {
    if (id === null) return undefined;
    let lastData: DocumentTypes[Collection] | null | undefined;
    return watchDocument(collection, id, {
      onData: (data) => {
        lastData = data;
        setState({ id, data, hasError: false });
      },
      onError: () => setState({ id, data: lastData, hasError: true }),
    });
  }, [collection, id]);

  if (id === null) return { data: null, hasError: false };
  return state?.id === id ? state : { data: undefined, hasError: false };
}
