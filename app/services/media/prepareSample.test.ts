import { MAX_VIDEO_BYTES } from '@ruisetu/domain/sample';
import {
  buildRecording,
  MODEL_TAG,
  PHONE_MODEL,
  POSITION,
  POSITION_TAG,
} from '@ruisetu/domain/testing/mp4';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { writeCacheFile } from '../../testing/writeCacheFile';
import { deleteAllLocalFiles, doesLocalFileExist } from './localFiles';
import { prepareSample } from './prepareSample';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));

const RECORDING = buildRecording({ extra: [POSITION_TAG, MODEL_TAG] });
const player = { replaceAsync: jest.fn(), generateThumbnailsAsync: jest.fn(), release: jest.fn() };

beforeEach(() => {
  createVideoPlayer.mockReturnValue(player);
  player.generateThumbnailsAsync.mockResolvedValue([{}]);
  const image = { saveAsync: async () => writeCacheFile('poster') };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image });
});

test('the copy has no position or phone model', async () => {
  const copy = new File((await prepareSample(writeCacheFile(RECORDING))).video.uri).bytesSync();
  expect([copy.length, copy.includes(POSITION), copy.includes(PHONE_MODEL)]).toEqual([
    RECORDING.length,
    false,
    false,
  ]);
});

test('the original is not modified', async () => {
  const original = writeCacheFile(RECORDING);
  await prepareSample(original);
  expect(original.bytesSync()).toEqual(RECORDING);
});

test('the sample has the length of the file and a poster', async () => {
  expect(await prepareSample(writeCacheFile(RECORDING))).toMatchObject({
    seconds: 30,
    poster: { contentType: 'image/jpeg', size: 'poster'.length },
  });
});

test('the player that made the poster is released', async () => {
  await prepareSample(writeCacheFile(RECORDING));
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a video that this phone cannot decode is accepted without a poster', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  player.generateThumbnailsAsync.mockRejectedValue(new Error('No decoder'));
  expect((await prepareSample(writeCacheFile(RECORDING))).poster).toBeNull();
});

test.each([
  ['videoTooLarge', () => Buffer.alloc(MAX_VIDEO_BYTES + 1)],
  ['videoTooLong', () => buildRecording({ seconds: 91 })],
  ['videoEmpty', () => ''],
  ['videoInvalid', () => 'A price list'],
])('a file is refused as %s', async (code, createBytes) => {
  await expect(prepareSample(writeCacheFile(createBytes()))).rejects.toMatchObject({ code });
});

test('deleteAllLocalFiles removes the copy', async () => {
  const { video } = await prepareSample(writeCacheFile(RECORDING));
  deleteAllLocalFiles();
  expect(doesLocalFileExist(video)).toBe(false);
});
