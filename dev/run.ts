import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@ruisetu/domain/time';

import { getAdminEnvironment, LOOPBACK } from './addresses';
import { startDevServer } from './stack/expo';
import { Stack } from './stack/Stack';
import { printOutboxEntry, printProblemLine, printReadyMessage } from './terminal';

// `npm run dev`: the emulators, the stand-ins, a demo market and Expo, until Ctrl-C.

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'device-media': { type: 'boolean', default: false },
  },
});
const stack = new Stack('dev', flags.lan ? '0.0.0.0' : LOOPBACK);
let state: 'starting' | 'ready' | 'stopping' = 'starting';

async function stopAndExit(exitCode: number): Promise<void> {
  if (state === 'stopping') return;
  state = 'stopping';
  await stack.stop();
  process.exit(exitCode);
}

/** Starts Expo and waits for the first web bundle, so that the page opens at once. */
async function startApp(): Promise<void> {
  const server = startDevServer({
    port: stack.ports.app,
    isLan: flags.lan,
    usesDeviceMedia: flags['device-media'],
    logFile: join(stack.directory, 'expo.log'),
    onLine: printProblemLine,
  });
  stack.addCleanup(server.stop);
  await server.ready;

  const origin = `http://${LOOPBACK}:${stack.ports.app}`;
  const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
  await (await fetch(`${origin}${bundlePath}`)).arrayBuffer();
}

/** The Admin SDK reads its emulator addresses on import, so these modules are imported late. */
async function startDemoMarket(): Promise<void> {
  Object.assign(process.env, getAdminEnvironment('dev'));
  const { seedDemoMarket } = await import('./demo/seedDemoMarket');
  const { runSweeps } = await import('./runSweeps');
  await seedDemoMarket(stack.ports);
  await runSweeps();
  const timer = setInterval(() => void runSweeps().catch(console.error), MINUTE_MS);
  stack.addCleanup(() => clearInterval(timer));
}

async function main(): Promise<void> {
  console.log('Starting RuiSetu. The first start takes about a minute.');
  await stack.startBackend({
    watch: true,
    onOutboxEntry: (entry) => state === 'ready' && printOutboxEntry(entry),
    onEmulatorLine: (line) => state === 'ready' && printProblemLine(line),
  });
  await Promise.all([startApp(), startDemoMarket()]);
  if (state === 'stopping') return;
  state = 'ready';
  printReadyMessage(stack.ports.app, flags.lan);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAndExit(0));

main().catch((error: Error) => {
  if (state !== 'stopping') console.error(error.message);
  return stopAndExit(1);
});
