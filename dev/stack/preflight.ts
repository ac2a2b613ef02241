import which from 'which';

import { startHttpServer } from './httpServer';

const REQUIRED_PROGRAMS = {
  java: 'Java is not on PATH. Install Java 17 or later, which the Firestore emulator needs.',
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
};

/** Throws a one-line error for the first missing program or busy port. */
export async function assertPrerequisites(ports: number[], host: string): Promise<void> {
  for (const [program, message] of Object.entries(REQUIRED_PROGRAMS)) {
    if ((await which(program, { nothrow: true })) === null) throw new Error(message);
  }
  for (const port of ports) {
    const closeServer = await startHttpServer(() => {}, port, host).catch((cause: unknown) => {
      throw new Error(`Port ${port} is in use. Stop the program that uses it and run again.`, {
        cause,
      });
    });
    await closeServer();
  }
}
