import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { type Service, startService } from './service';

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
    cwd: 'dev/app',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_MEDIA_STORE: usesDeviceMedia ? 'device' : 'shared' },
    logFile,
    readyPattern: /Waiting on http/,
    onLine,
  });
}

/** Exports the Expo project in `projectDirectory`, as for release, to `outputDirectory` inside it. */
export async function exportApp(
  projectDirectory: string,
  platform: 'web' | 'android',
  outputDirectory: string,
): Promise<string> {
  const args = [EXPO_CLI, 'export', '--platform', platform, '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, args, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  return resolve(projectDirectory, outputDirectory);
}
