import type { FirestoreError, SnapshotMetadata } from 'firebase/firestore';

import { restartStream } from './restartStream';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

type Unsubscribe = () => void;
type Subscribe<Snapshot> = (
  onNext: (snapshot: Snapshot) => void,
  onError: (error: FirestoreError) => void,
) => Unsubscribe;

const pendingRetries = new Set<() => void>();

/** An error ends a Firestore listener. This subscribes again, with exponential backoff. */
export function listenWithRetry<Snapshot extends { metadata: SnapshotMetadata }>(
  subscribe: Subscribe<Snapshot>,
  onNext: (snapshot: Snapshot) => void,
  onError: () => void,
): Unsubscribe {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleSnapshot, handleError);

  function handleSnapshot(snapshot: Snapshot): void {
    if (!snapshot.metadata.fromCache) delayMs = INITIAL_DELAY_MS;
    onNext(snapshot);
  }

  function handleError(error: FirestoreError): void {
    // A denial may mean a suspension. The profile's listener confirms it once it has caught up.
    if (error.code === 'permission-denied') void restartStream();
    timer = setTimeout(resubscribe, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    pendingRetries.add(resubscribe);
    onError();
  }

  function stopListening(): void {
    clearTimeout(timer);
    pendingRetries.delete(resubscribe);
    unsubscribe();
  }

  function resubscribe(): void {
    stopListening();
    unsubscribe = subscribe(handleSnapshot, handleError);
  }

  return stopListening;
}

/** Retries every failed listener now, without waiting for its backoff. */
export function retryFailedListeners(): void {
  for (const resubscribe of [...pendingRetries]) resubscribe();
}
