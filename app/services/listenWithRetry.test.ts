import { listenWithRetry, retryFailedListeners } from './listenWithRetry';

const subscribe = jest.fn(() => () => {});
let stopListening;

const emitSnapshot = (fromCache) => subscribe.mock.lastCall[0]({ metadata: { fromCache } });
const emitError = () => subscribe.mock.lastCall[1]({ code: 'resource-exhausted' });

function measureRetryDelay() {
  const failedAt = Date.now();
  emitError();
  jest.advanceTimersToNextTimer();
  return Date.now() - failedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  stopListening = listenWithRetry(subscribe, jest.fn(), jest.fn());
});
afterEach(() => stopListening());

test('the delay doubles up to 30 s', () => {
  expect(Array.from({ length: 7 }, measureRetryDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test.each([
  [false, 1000],
  [true, 2000],
])('after a snapshot with fromCache %s the next delay is %d ms', (fromCache, expected) => {
  measureRetryDelay();
  emitSnapshot(fromCache);
  expect(measureRetryDelay()).toBe(expected);
});

test('retryFailedListeners subscribes again at once', () => {
  emitError();
  retryFailedListeners();
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('a stopped listener is not retried', () => {
  emitError();
  stopListening();
  jest.runAllTimers();
  expect(subscribe).toHaveBeenCalledTimes(1);
});
