import { networkInterfaces } from 'node:os';

import { formatNationalMobile } from '@ruisetu/domain/typedInput';

import { DEMO_ACCOUNTS } from './demo/accounts';
import type { OutboxEntry } from './standIns/outboxRoutes';

export function printOutboxEntry({ channel, to, text }: OutboxEntry): void {
  console.log(`[${channel} to ${to}] ${text}`);
}

/** Prints a service's errors. Its full output is in `tmp/dev`. */
export function printProblemLine(line: string): void {
  if (/error|failed|unable to resolve/i.test(line)) console.error(line);
}

export function printReadyMessage(appPort: number, isLan: boolean): void {
  console.log(
    '\nTest logins (demo data). Tap one in the app, or enter its number; the code is printed here.',
  );
  for (const { label, phone, firmName } of Object.values(DEMO_ACCOUNTS)) {
    console.log(`  ${formatNationalMobile(phone)}  ${label.padEnd(9)} ${firmName}`);
  }
  console.log(`\nRuiSetu is ready at http://localhost:${appPort} (Ctrl-C stops it)`);
  if (!isLan) return;
  for (const entry of Object.values(networkInterfaces()).flat()) {
    if (entry?.family === 'IPv4' && !entry.internal) {
      console.log(`On a phone, open exp://${entry.address}:${appPort} in Expo Go.`);
    }
  }
}
