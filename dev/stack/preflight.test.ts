import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { LOOPBACK } from '../addresses';
import { assertPrerequisites } from './preflight';

test('a missing Java is named', async () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => vi.unstubAllEnvs());
  await expect(assertPrerequisites([], LOOPBACK)).rejects.toThrow('Java is not on PATH');
});

test('a busy port is named', async () => {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const { port } = server.address();
  await expect(assertPrerequisites([port], LOOPBACK)).rejects.toThrow(`Port ${port} is in use`);
});
