import { FUNCTIONS_REGION } from '@ruisetu/domain/region';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase(options: FirebaseOptions): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
