import { randomUUID } from 'node:crypto';

import type { BrowserContextOptions } from '@playwright/test';
import type { Language } from '@ruisetu/domain/language';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';

import { API_KEY, LOOPBACK, type Ports } from '../addresses';

/** Returns the browser storage of a device on which `userId` has signed in and nothing is cached. */
export async function createSignedInState(
  ports: Ports,
  userId: string,
  language: Language = 'en',
): Promise<BrowserContextOptions['storageState']> {
  const app = initializeApp({ apiKey: API_KEY }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  const { user } = await signInWithCustomToken(
    auth,
    await getAdminAuth().createCustomToken(userId),
  );
  const localStorage = [
    { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) },
    { name: 'ruisetu.language', value: language },
  ];
  await deleteApp(app);
  return { cookies: [], origins: [{ origin: `http://${LOOPBACK}:${ports.app}`, localStorage }] };
}
