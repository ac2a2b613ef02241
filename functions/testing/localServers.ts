import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an HTTP gateway on loopback. It answers with `gateway.status`, or never when that is null. */
export async function startGateway() {
  const gateway = { requests: [], status: 200 };
  const server = createServer(async (request, response) => {
    gateway.requests.push({
      path: request.url,
      headers: request.headers,
      body: await json(request),
    });
    if (gateway.status !== null) response.writeHead(gateway.status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}

/** Starts an SMTP server on loopback that keeps each raw message. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
    ...options,
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { messages, url: `smtp://127.0.0.1:${server.address().port}`, close: () => smtp.close() };
}
