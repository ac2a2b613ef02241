export const PROJECT_ID = 'demo-ruisetu';
export const API_KEY = 'demo-key';
export const LOOPBACK = '127.0.0.1';

/** Each stack owns the ten ports from its app port, so several can run side by side. */
export const APP_PORTS = {
  dev: 8081,
  emulatorTests: 8181,
  productionTest: 8281,
  browserTests: 8381,
  bench: 8481,
} as const;
export type StackName = keyof typeof APP_PORTS;

const SERVICES = [
  'app',
  'standIns',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'firestoreWebSocket',
] as const;
export type Ports = Record<(typeof SERVICES)[number], number>;

export function getPorts(appPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, index) => [service, appPort + index])) as Ports;
}

/** The variables that point the Admin SDK at a stack's emulators. */
export function getAdminEnvironment(stackName: StackName): Record<string, string> {
  const ports = getPorts(APP_PORTS[stackName]);
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
