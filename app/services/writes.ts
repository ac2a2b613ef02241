import { DomainError } from '@ruisetu/domain/errors';
import type { SavedMatch } from '@ruisetu/domain/matching';
import type { Profile } from '@ruisetu/domain/profile';
import {
  deleteDoc,
  doc,
  type DocumentReference,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { getFirebase } from './dependencies';

// The only direct writes that the security rules allow. Every other change goes through `call`.

const WRITE_TIMEOUT_MS = 15_000;

function getReference(collection: string, id: string): DocumentReference {
  return doc(getFirebase().firestore, collection, id);
}

/** Offline, a Firestore write neither resolves nor rejects. */
function awaitWrite(write: Promise<void>): Promise<void> {
  return pTimeout(write, {
    milliseconds: WRITE_TIMEOUT_MS,
    message: new DomainError('unreachable'),
  });
}

export function updatePreferences(
  userId: string,
  preferences: Partial<Pick<Profile, 'language' | 'whatsappOptIn'>>,
): Promise<void> {
  return awaitWrite(updateDoc(getReference('profiles', userId), preferences));
}

export function saveMatch(match: SavedMatch): Promise<void> {
  return awaitWrite(setDoc(getReference('savedMatches', match.id), match));
}

export function deleteMatch(matchId: string): Promise<void> {
  return awaitWrite(deleteDoc(getReference('savedMatches', matchId)));
}

export function markNotificationsRead(notificationIds: string[]): Promise<void> {
  const batch = writeBatch(getFirebase().firestore);
  for (const id of notificationIds) batch.update(getReference('notifications', id), { read: true });
  return awaitWrite(batch.commit());
}
