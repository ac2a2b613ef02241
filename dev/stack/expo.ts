import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { type Service, startService } from './service';

const DEV_APP_DIRECTORY = resolve('dev/app');
const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface DevServerOptions {
  port: number;
  isLan: boolean;
  usesDeviceMedia: boolean;
  logFile: string;
  onLine: (line: string) => void;
}

export function startDevServer({
  port,
  isLan,
  usesDeviceMedia,
  logFile,
  onLine,
}: DevServerOptions): Service {
  return startService({
    command: process.execPath,
    args: [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      '--port',
      String(port),
      isLan ? '--lan' : '--localhost',
    ],
    cwd: DEV_APP_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_MEDIA_STORE: usesDeviceMedia ? 'device' : 'shared' },
    logFile,
    readyPattern: /Waiting on http/,
    onLine,
  });
}

/** Exports the dev entry for the web and returns the output directory. */
export async function exportDevApp(): Promise<string> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  return join(DEV_APP_DIRECTORY, 'dist');
}
