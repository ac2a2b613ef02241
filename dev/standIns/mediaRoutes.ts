import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_VIDEO_BYTES } from '@ruisetu/domain/sample';
import { type ErrorRequestHandler, raw, Router, static as serveStatic } from 'express';

import { formatMediaKey } from './mediaKey';

const sendErrorStatus: ErrorRequestHandler = (
  error: { status?: number },
  _request,
  response,
  _next,
) => {
  response.sendStatus(error.status ?? 500);
};

/** `POST /` stores its body in `directory` and returns the new key. `GET /:key` serves byte ranges. */
export function createMediaRoutes(directory: string): Router {
  return Router()
    .post(
      '/',
      raw({ type: ['video/mp4', 'image/jpeg'], limit: MAX_VIDEO_BYTES }),
      async (request, response) => {
        const key = formatMediaKey(randomUUID(), request.get('Content-Type'));
        await writeFile(join(directory, key), request.body as Buffer, { flag: 'wx' });
        response.status(201).type('text').send(key);
      },
    )
    .use(serveStatic(directory, { immutable: true, maxAge: '1y' }))
    .use(sendErrorStatus);
}
