import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DomainError, inspectVideo } from '..';
import {
  buildBox,
  buildMovie,
  buildRecording,
  buildTrack,
  encodeUint32,
  FILE_TYPE,
  MEDIA,
  MEDIA_BYTES,
  MODEL_TAG,
  PHONE_MODEL,
  POSITION,
  POSITION_TAG,
} from '../testing/mp4';

function inspectBytes(bytes) {
  return inspectVideo({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

async function sanitizeBytes(bytes) {
  const copy = Buffer.from(bytes);
  for (const patch of (await inspectBytes(bytes)).patches) copy.set(patch.bytes, patch.offset);
  return copy;
}

const TAGGED_FILES = {
  'an Android recording': buildRecording({ extra: [POSITION_TAG, MODEL_TAG] }),
  'an iPhone recording with tags in a track': buildRecording({
    tracks: [
      buildTrack({ format: 'hvc1', extra: [MODEL_TAG] }),
      buildTrack({ handler: 'meta', format: 'mebx' }),
    ],
  }),
  'a Samsung trailer box': buildRecording({}, buildBox('sefd', PHONE_MODEL, POSITION)),
  'a trailer that is no box': buildRecording({}, Buffer.from(PHONE_MODEL + POSITION)),
  'an XMP box': buildRecording({}, buildBox('uuid', PHONE_MODEL, POSITION)),
  'an old index inside padding': buildRecording({}, buildBox('free', MODEL_TAG)),
  'an unknown vendor box': buildRecording({ extra: [buildBox('vndr', PHONE_MODEL, POSITION)] }),
  'a tag at the end of a large box': buildRecording({
    extra: [buildBox('udta', Buffer.alloc(400_000), MODEL_TAG)],
  }),
};

describe.each(Object.entries(TAGGED_FILES))('patches for %s', (_name, file) => {
  test('remove the position and the phone model', async () => {
    const sanitized = await sanitizeBytes(file);
    expect([sanitized.includes(POSITION), sanitized.includes(PHONE_MODEL)]).toEqual([false, false]);
  });

  test('leave the media at its offset', async () => {
    expect((await sanitizeBytes(file)).indexOf(MEDIA_BYTES)).toBe(file.indexOf(MEDIA_BYTES));
  });

  test('leave a valid file that needs no more patches', async () => {
    expect(await inspectBytes(await sanitizeBytes(file))).toMatchObject({
      seconds: 30,
      patches: [],
    });
  });
});

describe('duration', () => {
  function buildFragmented(tfhd, trun) {
    const fragment = buildBox(
      'moof',
      buildBox('traf', buildBox('tfhd', tfhd), buildBox('trun', trun)),
    );
    const defaults = buildBox('mvex', buildBox('trex', encodeUint32(0, 1, 1, 500, 0, 0)));
    return [
      FILE_TYPE,
      buildMovie({ seconds: 0, extra: [defaults] }),
      fragment,
      MEDIA,
      fragment,
      MEDIA,
    ];
  }

  const largeMedia = Buffer.concat([encodeUint32(1), Buffer.from('mdat'), encodeUint32(0, 20, 0)]);
  const openEndedMedia = Buffer.concat([encodeUint32(0), Buffer.from(`mdat${MEDIA_BYTES}`)]);
  const wideHeader = buildBox('mvhd', encodeUint32(0x01000000, 0, 0, 0, 0, 600, 0, 18_000));

  test.each([
    ['the index first', [FILE_TYPE, buildMovie(), MEDIA]],
    ['no file type box', [buildBox('wide'), MEDIA, buildMovie()]],
    ['a 64-bit media size', [FILE_TYPE, largeMedia, buildMovie()]],
    ['media that runs to the end of the file', [FILE_TYPE, buildMovie(), openEndedMedia]],
    ['64-bit times', [FILE_TYPE, MEDIA, buildBox('moov', wideHeader, buildTrack())]],
    [
      'no duration in the header',
      [buildRecording({ seconds: 0, tracks: [buildTrack({ tickCount: 30_000 })] })],
    ],
    ['fragments with the track default', buildFragmented(encodeUint32(0, 1), encodeUint32(0, 30))],
    [
      'fragments with their own default',
      buildFragmented(encodeUint32(8, 1, 1000), encodeUint32(0, 15)),
    ],
    [
      'fragments with sample durations',
      buildFragmented(encodeUint32(0, 1), encodeUint32(0x301, 2, 0, 7000, 1, 8000, 1)),
    ],
  ])('is read from a file with %s', async (_name, boxes) => {
    expect((await inspectBytes(Buffer.concat(boxes))).seconds).toBe(30);
  });

  test('includes a gap before a fragment', async () => {
    const header = [
      buildBox('tfhd', encodeUint32(0, 1)),
      buildBox('tfdt', encodeUint32(0, 100_000)),
    ];
    const lateFragment = buildBox(
      'moof',
      buildBox('traf', ...header, buildBox('trun', encodeUint32(0, 2))),
    );
    const boxes = [
      ...buildFragmented(encodeUint32(0, 1), encodeUint32(0, 30)),
      lateFragment,
      MEDIA,
    ];
    expect((await inspectBytes(Buffer.concat(boxes))).seconds).toBe(101);
  });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'videoEmpty'],
  ['text', Buffer.from('This is a price list, not a video.'), 'videoInvalid'],
  [
    'sound only',
    buildRecording({ tracks: [buildTrack({ handler: 'soun', format: 'mp4a' })] }),
    'videoInvalid',
  ],
  ['a recording without its index', Buffer.concat([FILE_TYPE, MEDIA]), 'videoInvalid'],
  [
    'truncated media',
    Buffer.concat([FILE_TYPE, buildMovie(), MEDIA]).subarray(0, -3),
    'videoInvalid',
  ],
])('rejects %s', async (_name, file, code) => {
  await expect(inspectBytes(file)).rejects.toMatchObject({ code });
});

test.each([
  { format: 'gpmd' },
  { format: 'camm' },
  { format: 'mebx', description: 'com.apple.quicktime.location.ISO6709' },
])('rejects a $format position track', async (track) => {
  const file = buildRecording({
    tracks: [buildTrack(), buildTrack({ handler: 'meta', ...track })],
  });
  await expect(inspectBytes(file)).rejects.toMatchObject({ code: 'videoHasPositionTrack' });
});

test('reads only the headers of a 100 MB file', async () => {
  const file = Buffer.concat([
    FILE_TYPE,
    buildBox('mdat', Buffer.alloc(100_000_000)),
    buildMovie(),
  ]);
  let readByteCount = 0;
  await inspectVideo({
    size: file.length,
    read: async (offset, length) => {
      readByteCount += length;
      return file.subarray(offset, offset + length);
    },
  });
  expect(readByteCount).toBeLessThan(10_000);
});

describe('malformed files', () => {
  const PARAMETERS = { seed: 20270108, numRuns: 1000 };
  const file = TAGGED_FILES['an Android recording'];
  const offsetArbitrary = fc.nat(file.length - 5);

  /** `sanitizeBytes` throws a RangeError for a patch outside the file. */
  async function expectRefusalOrValidResult(bytes) {
    const result = await sanitizeBytes(bytes).catch((error) => error);
    if (result instanceof Error) expect(result).toBeInstanceOf(DomainError);
    else expect((await inspectBytes(result)).seconds).toBeGreaterThan(0);
  }

  test('a file cut short is refused', async () => {
    await fc.assert(
      fc.asyncProperty(offsetArbitrary, async (length) => {
        await expect(inspectBytes(file.subarray(0, length))).rejects.toBeInstanceOf(DomainError);
      }),
      PARAMETERS,
    );
  });

  test('a corrupt field gives a refusal or a valid result', async () => {
    const valueArbitrary = fc.oneof(fc.nat(64), fc.integer({ min: 0, max: 0xffffffff }));
    await fc.assert(
      fc.asyncProperty(offsetArbitrary, valueArbitrary, (offset, value) => {
        const corrupt = Buffer.from(file);
        corrupt.writeUInt32BE(value, offset);
        return expectRefusalOrValidResult(corrupt);
      }),
      PARAMETERS,
    );
  });

  test('nonsense boxes give a refusal or a valid result', async () => {
    const typeArbitrary = fc.constantFrom(
      'trak',
      'udta',
      'moof',
      'mvex',
      'mdat',
      'moov',
      'free',
      'junk',
    );
    const boxArbitrary = fc
      .tuple(typeArbitrary, fc.uint8Array({ maxLength: 40 }))
      .map(([type, body]) => buildBox(type, body));
    await fc.assert(
      fc.asyncProperty(fc.array(boxArbitrary), fc.array(boxArbitrary), (extra, trailer) =>
        expectRefusalOrValidResult(buildRecording({ extra }, ...trailer)),
      ),
      PARAMETERS,
    );
  });
});
