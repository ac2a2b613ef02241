import { doc, type DocumentSnapshot, onSnapshot } from 'firebase/firestore';

import { getFirebase } from './dependencies';
import { listenWithRetry } from './listenWithRetry';
import type { DocumentTypes } from './queries';

interface DocumentObserver<Document> {
  /** Receives null when the server reports that the document does not exist. */
  onData: (document: Document | null) => void;
  onError: () => void;
  onSyncChange?: (isSynced: boolean) => void;
}

export function watchDocument<Collection extends keyof DocumentTypes>(
  collection: Collection,
  id: string,
  observer: DocumentObserver<DocumentTypes[Collection]>,
): () => void {
  const reference = doc(getFirebase().firestore, collection, id);
  return listenWithRetry<DocumentSnapshot>(
    (onNext, onError) => onSnapshot(reference, { includeMetadataChanges: true }, onNext, onError),
    (snapshot) => {
      const isSynced = !snapshot.metadata.fromCache;
      observer.onSyncChange?.(isSynced);
      // Offline, an uncached document also reads as missing.
      if (snapshot.exists()) observer.onData(snapshot.data() as DocumentTypes[Collection]);
      else if (isSynced) observer.onData(null);
    },
    observer.onError,
  );
}
