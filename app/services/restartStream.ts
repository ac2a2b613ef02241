import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getFirebase } from './dependencies';

/** Reopens Firestore's stream, which makes every listener catch up with the server. */
export async function restartStream(): Promise<void> {
  const { firestore } = getFirebase();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
