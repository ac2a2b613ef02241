import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** Serves `listener` and returns a function that closes the server and its connections. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<() => Promise<void>> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
