import { expect, test } from 'vitest';

import { assertVideoSize, MAX_VIDEO_BYTES, validateVideoSeconds } from './sample';

test('a video of exactly 100 MB is accepted', () => {
  expect(() => assertVideoSize(MAX_VIDEO_BYTES)).not.toThrow();
});

test('a video one byte over the limit is refused with a figure above the limit', () => {
  expect(() => assertVideoSize(MAX_VIDEO_BYTES + 1)).toThrow(
    expect.objectContaining({ code: 'videoTooLarge', values: { megabytes: 100.1 } }),
  );
});

test('a recording that stopped at the limit is accepted', () => {
  expect(validateVideoSeconds(90.2)).toBe(90);
});

test('a longer video is refused with its length', () => {
  expect(() => validateVideoSeconds(91)).toThrow(
    expect.objectContaining({ code: 'videoTooLong', values: { seconds: 91 } }),
  );
});
