import { DomainError, type ErrorCode } from '@ruisetu/domain/errors';
import type { Profile } from '@ruisetu/domain/profile';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import { resetFilters } from '../stores/filterStore';
import { reportServerSync } from '../stores/networkStore';
import { clearSavedData, loadSavedData, saveData } from '../stores/savedDataStore';
import { useSessionStore } from '../stores/sessionStore';
import { getFirebase } from './dependencies';
import { restoreLanguage, syncProfileLanguage } from './language';
import { deleteAllLocalFiles } from './media/localFiles';
import { prefetchBoard } from './prefetchBoard';
import { restartStream } from './restartStream';
import { watchDocument } from './watchDocument';

let unsubscribeFromProfile: (() => void) | undefined;

async function clearAccountState(): Promise<void> {
  unsubscribeFromProfile?.();
  useSessionStore.setState({
    phase: 'signedOut',
    userId: null,
    profile: null,
    isAuthConfirmed: false,
    signInPhone: '',
  });
  reportServerSync(true);
  resetFilters();
  await clearSavedData();
  deleteAllLocalFiles();
}

/** Signs out and wipes the account's data from the device. The sign-in screen shows `reason`. */
export async function endSession(reason: ErrorCode | null = null): Promise<void> {
  useSessionStore.setState({ signOutReason: reason });
  await Promise.all([clearAccountState(), signOut(getFirebase().auth)]);
}

function applyProfile(profile: Profile | null): void {
  if (profile?.status === 'suspended') {
    void endSession(profile.deletionRequestedAt === null ? 'suspended' : 'deletionPending');
    return;
  }
  useSessionStore.setState({ phase: 'signedIn', profile });
  if (profile) saveData('profile', profile);
}

function watchProfile(userId: string): () => void {
  let isFirstSnapshot = true;
  return watchDocument('profiles', userId, {
    onData: (profile) => {
      applyProfile(profile);
      // Only once, or two devices with different languages would overwrite each other forever.
      if (isFirstSnapshot) syncProfileLanguage();
      isFirstSnapshot = false;
    },
    onError: () => reportServerSync(false),
    // This listener is always on, so its metadata tells the whole app whether it is online.
    onSyncChange: reportServerSync,
  });
}

async function applyAuthUser(userId: string | null): Promise<void> {
  const previousUserId = useSessionStore.getState().userId;
  if (userId === null || (previousUserId !== null && previousUserId !== userId))
    await clearAccountState();
  if (userId === null) return;

  if (userId !== previousUserId) {
    useSessionStore.setState({ phase: 'loadingProfile', userId, signOutReason: null });
    prefetchBoard();
  }
  unsubscribeFromProfile?.();
  unsubscribeFromProfile = watchProfile(userId);
  useSessionStore.setState({ isAuthConfirmed: true });
}

/** Opens the saved account at once, because Firebase Auth needs the network to confirm its user. */
async function restoreSavedSession(): Promise<void> {
  const [{ profile }] = await Promise.all([loadSavedData(), restoreLanguage()]);
  if (profile) useSessionStore.setState({ phase: 'signedIn', userId: profile.id, profile });
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function startSession(): () => void {
  const authSubscription = restoreSavedSession()
    .then(waitForPaint)
    .then(() =>
      onAuthStateChanged(getFirebase().auth, (user) => void applyAuthUser(user?.uid ?? null)),
    );
  return () => {
    unsubscribeFromProfile?.();
    void authSubscription.then((unsubscribe) => unsubscribe());
  };
}

export async function signInWithToken(token: string): Promise<void> {
  try {
    await signInWithCustomToken(getFirebase().auth, token);
  } catch (cause) {
    throw new DomainError('unreachable', {}, { cause });
  }
}

export async function refreshProfile(userId: string): Promise<void> {
  try {
    // Otherwise the read is answered by the profile's listener, even if its stream has gone silent.
    await restartStream();
    const snapshot = await getDocFromServer(doc(getFirebase().firestore, 'profiles', userId));
    if (useSessionStore.getState().userId === userId) {
      applyProfile((snapshot.data() as Profile | undefined) ?? null);
    }
  } catch (cause) {
    throw new DomainError('unreachable', {}, { cause });
  }
}
