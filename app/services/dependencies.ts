import type { FirebaseConnection } from './connection';
import type { MediaStore } from './media/MediaStore';
import type { PushGateway } from './PushGateway';

/** What an entry point hands to `App`. */
export interface AppDependencies {
  /** Called once, after the first screen is drawn, because loading the SDK would delay it. */
  connect: () => FirebaseConnection;
  /** Without a store, lots are listed without video. */
  mediaStore?: MediaStore;
  /** Without a gateway, alerts appear only in the Alerts tab. */
  pushGateway?: PushGateway;
}

let current: AppDependencies | null = null;
let firebase: FirebaseConnection | null = null;

export function setDependencies(dependencies: AppDependencies): void {
  current = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!current) throw new Error('getDependencies was called before setDependencies');
  return current;
}

export function getFirebase(): FirebaseConnection {
  firebase ??= getDependencies().connect();
  return firebase;
}
