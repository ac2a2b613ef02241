import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getDependencies } from './dependencies';

/** Reopens Firestore's stream, which makes every listener catch up with the server. */
export async function restartStream(): Promise<void> {
  const { firestore } = getDependencies().firebase;
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
