import { json, Router } from 'express';

export interface OutboxEntry {
  channel: 'sms' | 'whatsapp' | 'mail';
  to: string;
  text: string;
  params?: string[];
}

const MAX_LISTED_ENTRIES = 200;

/** `POST /` records an entry. `GET /:channel?to=` lists a channel's entries, newest first. */
export function createOutboxRoutes(onEntry?: (entry: OutboxEntry) => void): Router {
  const entries: OutboxEntry[] = [];
  return Router()
    .post('/', json(), (request, response) => {
      const entry = request.body as OutboxEntry;
      entries.push(entry);
      onEntry?.(entry);
      response.sendStatus(204);
    })
    .get('/:channel', ({ params, query }, response) => {
      const matches = entries.filter(
        ({ channel, to }) => channel === params.channel && to === (query.to ?? to),
      );
      response.json(matches.slice(-MAX_LISTED_ENTRIES).reverse());
    });
}
