import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Launches `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
