import type { ErrorCode } from '@ruisetu/domain/errors';
import type { Language } from '@ruisetu/domain/language';
import type { Profile } from '@ruisetu/domain/profile';
import { create } from 'zustand';

export interface SessionState {
  phase: 'starting' | 'signedOut' | 'loadingProfile' | 'signedIn';
  userId: string | null;
  /** False while a session restored from the device awaits Firebase Auth. Listeners wait for it. */
  isAuthConfirmed: boolean;
  /** Null while signed in means that the user has not registered. */
  profile: Profile | null;
  /** Null until the user has chosen one on this device. */
  language: Language | null;
  /** The number to which a code was last sent. It is never saved. */
  signInPhone: string;
  signOutReason: ErrorCode | null;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: 'starting',
  userId: null,
  isAuthConfirmed: false,
  profile: null,
  language: null,
  signInPhone: '',
  signOutReason: null,
}));
