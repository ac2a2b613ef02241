import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import firebaseConfig from '../../firebase.json';
import functionsPackage from '../../functions/package.json';
import { SECRET_NAMES } from '../../functions/settings';
import { LOOPBACK, type Ports } from '../addresses';

function formatDotenv(settings: [string, string][]): string {
  return settings.map(([name, value]) => `${name}=${value}\n`).join('');
}

/**
 * Writes a second Firebase project into `directory`. It names the real rules and indexes, and
 * gives its functions `settings`. A missing secret would be requested from Secret Manager.
 */
export async function writeEmulatorProject(
  directory: string,
  ports: Ports,
  host: string,
  settings: Record<string, string>,
): Promise<void> {
  const config = {
    firestore: {
      rules: resolve(firebaseConfig.firestore.rules),
      indexes: resolve(firebaseConfig.firestore.indexes),
    },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests keep their fixtures in a project of their own.
      singleProjectMode: false,
    },
  };
  const entries = Object.entries(settings);
  const files = {
    'firebase.json': JSON.stringify(config),
    'functions/package.json': JSON.stringify({
      main: functionsPackage.main,
      dependencies: functionsPackage.dependencies,
    }),
    'functions/.env.local': formatDotenv(entries.filter(([name]) => !SECRET_NAMES.includes(name))),
    'functions/.secret.local': formatDotenv(
      entries.filter(([name]) => SECRET_NAMES.includes(name)),
    ),
  };

  await mkdir(join(directory, 'functions'), { recursive: true });
  for (const [path, content] of Object.entries(files))
    await writeFile(join(directory, path), content);
}
