import { assertVideoSize, validateVideoSeconds } from '@ruisetu/domain/sample';
import { inspectVideo } from '@ruisetu/domain/video/inspectVideo';
import pTimeout from 'p-timeout';

import { logFailure } from '../logFailure';
import { captureFrame } from './captureFrame';
import { createLocalCopy, openByteSource } from './localFiles';
import type { LocalSample } from './localSample';
import type { MediaFile } from './MediaStore';
import type { SourceFile } from './SourceFile';

const POSTER_TIMEOUT_MS = 10_000;

/** Returns null when this device cannot decode the video. Other devices may still play it. */
async function createPoster(video: MediaFile, videoSeconds: number): Promise<MediaFile | null> {
  try {
    const frame = captureFrame(video.uri, Math.min(1, videoSeconds / 2));
    const uri = await pTimeout(frame, { milliseconds: POSTER_TIMEOUT_MS });
    return await createLocalCopy({ uri }, 'image/jpeg', []);
  } catch (error) {
    logFailure('Creating the poster')(error);
    return null;
  }
}

/** Checks a picked video against the limits, and copies it without its position and device tags. */
export async function prepareSample(picked: SourceFile): Promise<LocalSample> {
  const source = await openByteSource(picked);
  assertVideoSize(source.size);
  const inspection = await inspectVideo(source);
  const seconds = validateVideoSeconds(inspection.seconds);
  const video = await createLocalCopy(picked, 'video/mp4', inspection.patches);
  return { video, seconds, poster: await createPoster(video, inspection.seconds) };
}
