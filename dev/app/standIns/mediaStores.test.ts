import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

import { writeCacheFile } from '@ruisetu/app/testing/writeCacheFile';
import { MAX_VIDEO_BYTES, POSTER_KEY_PATTERN, VIDEO_KEY_PATTERN } from '@ruisetu/domain/sample';
import { File, Paths } from 'expo-file-system';
import express from 'express';

import { LOOPBACK } from '../../addresses';
import { createMediaRoutes } from '../../standIns/mediaRoutes';
import { createDocumentMediaStore } from './documentMediaStore';
import { createSharedMediaStore } from './sharedMediaStore';

let server;
beforeAll(async () => {
  server = express().use(createMediaRoutes(Paths.cache)).listen(0, LOOPBACK);
  await once(server, 'listening');
});
afterAll(() => server.close().closeAllConnections());

const createSharedStore = () =>
  createSharedMediaStore(`http://${LOOPBACK}:${server.address().port}`);

/** The declared size is wrong on purpose: a store must measure the file itself. */
const createFile = (bytes = 'content', contentType = 'video/mp4') => ({
  uri: writeCacheFile(bytes).uri,
  size: 1,
  contentType,
});

async function readUrl(url, headers = {}) {
  if (url.startsWith('file:')) return new File(url).bytesSync().toString();
  const [response] = await once(get(url, { headers }), 'response');
  return text(response);
}

describe.each([
  ['document', createDocumentMediaStore],
  ['shared', createSharedStore],
])('the %s store', (_name, createStore) => {
  const onProgress = jest.fn();
  let store;
  beforeEach(() => {
    store = createStore();
  });

  test('serves what was uploaded', async () => {
    expect(await readUrl(store.urlFor(await store.upload(createFile(), onProgress)))).toBe(
      'content',
    );
  });

  test.each([
    ['video/mp4', VIDEO_KEY_PATTERN],
    ['image/jpeg', POSTER_KEY_PATTERN],
  ])('gives %s a key of the contract', async (contentType, pattern) => {
    expect(await store.upload(createFile('content', contentType), onProgress)).toMatch(pattern);
  });

  test('gives each upload of one file a new key', async () => {
    const file = createFile();
    expect(await store.upload(file, onProgress)).not.toBe(await store.upload(file, onProgress));
  });

  test('reports progress up to 1', async () => {
    await store.upload(createFile(), onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('rejects a file over the size limit', async () => {
    await expect(
      store.upload(createFile(Buffer.alloc(MAX_VIDEO_BYTES + 1)), onProgress),
    ).rejects.toThrow(/videoTooLarge|HTTP 413/);
  });

  test('rejects an aborted upload', async () => {
    await expect(store.upload(createFile(), onProgress, AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );
  });
});

test('the shared store answers byte ranges', async () => {
  const store = createSharedStore();
  const url = store.urlFor(await store.upload(createFile(), jest.fn()));
  expect(await readUrl(url, { Range: 'bytes=3-5' })).toBe('ten');
});
