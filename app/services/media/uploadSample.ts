import { DomainError } from '@ruisetu/domain/errors';
import type { SampleMedia } from '@ruisetu/domain/sample';
import { backOff } from 'exponential-backoff';

import type { LocalSample } from './localSample';
import type { MediaFile, MediaStore } from './MediaStore';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;

/** Uploads the video and its poster, retrying each three times with exponential backoff. */
export async function uploadSample(
  store: MediaStore,
  { video, poster, seconds }: LocalSample,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<SampleMedia> {
  const totalBytes = video.size + (poster?.size ?? 0);

  function uploadFile(file: MediaFile, precedingBytes: number): Promise<string> {
    const reportProgress = (fraction: number): void =>
      onProgress((precedingBytes + fraction * file.size) / totalBytes);
    return backOff(() => store.upload(file, reportProgress, signal), {
      numOfAttempts: 1 + RETRY_COUNT,
      startingDelay: FIRST_RETRY_DELAY_MS,
      retry: () => !signal.aborted,
    });
  }

  try {
    const videoKey = await uploadFile(video, 0);
    const posterKey = poster && (await uploadFile(poster, video.size));
    if (signal.aborted) throw new Error('The upload finished after its signal was aborted');
    return { videoKey, posterKey, videoSeconds: seconds };
  } catch (cause) {
    throw new DomainError(signal.aborted ? 'uploadCancelled' : 'uploadFailed', {}, { cause });
  }
}
