import type { Profile } from '@ruisetu/domain/profile';
import { createContext, use } from 'react';

/** A context rather than the store, so that a screen never sees the null that unmounts it. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a registered user');
  return profile;
}
