import { DomainError } from './errors';
import { LIMITS } from './limits';
import { QUALITY_KEYS, type QualitySubject } from './quality';

export type SampleStatus = 'none' | 'unverified' | 'verified' | 'rejected';

export const REQUIRED_SAMPLE_CHECKS = ['isClear', 'matchesGrade', 'isAnonymous'] as const;
export type SampleCheck = (typeof REQUIRED_SAMPLE_CHECKS)[number] | 'showsLotCode';

export const SAMPLE_REJECTION_REASONS = [
  'unclear',
  'mismatch',
  'identifies',
  'notCotton',
  'unplayable',
] as const;
export type SampleRejectionReason = (typeof SAMPLE_REJECTION_REASONS)[number];

/** A media key is 32 random hexadecimal digits plus an extension. It is never a URL. */
export const VIDEO_KEY_PATTERN = /^[0-9a-f]{32}\.mp4$/;
export const POSTER_KEY_PATTERN = /^[0-9a-f]{32}\.jpg$/;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_BYTES = LIMITS.maxVideoMegabytes * BYTES_PER_MEGABYTE;

export interface SampleMedia {
  videoKey: string;
  /** Null when the seller's device could not decode a frame. */
  posterKey: string | null;
  videoSeconds: number;
}

/** The sample's fields on a lot. */
export interface SampleState {
  videoKey: string | null;
  posterKey: string | null;
  videoSeconds: number | null;
  sampleStatus: SampleStatus;
  /** Incremented whenever what an admin would review changes. A verdict names the one reviewed. */
  sampleRevision: number;
  sampleSubmittedAt: number | null;
  sampleVerifiedAt: number | null;
  sampleShowsLotCode: boolean;
}

/** Readable only by the lot's owner and admins, because the video may identify the seller. */
export interface RejectedSample {
  /** The lot's id. */
  id: string;
  sellerId: string;
  videoKey: string | null;
  posterKey: string | null;
  reason: SampleRejectionReason;
  note: string;
  rejectedAt: number;
}

/** Returns an unreviewed sample state whose revision follows `previousRevision`. */
export function createSampleState(
  media: SampleMedia | null,
  previousRevision: number,
  now: number,
): SampleState {
  return {
    videoKey: media?.videoKey ?? null,
    posterKey: media?.posterKey ?? null,
    videoSeconds: media?.videoSeconds ?? null,
    sampleStatus: media ? 'unverified' : 'none',
    sampleRevision: previousRevision + 1,
    sampleSubmittedAt: media ? now : null,
    sampleVerifiedAt: null,
    sampleShowsLotCode: false,
  };
}

export function getSampleMedia(state: SampleState): SampleMedia | null {
  const { videoKey, posterKey, videoSeconds } = state;
  return videoKey !== null && videoSeconds !== null ? { videoKey, posterKey, videoSeconds } : null;
}

/** Whether an edit changes anything that an admin compares with the video. */
export function hasReviewedFieldChanged(before: QualitySubject, after: QualitySubject): boolean {
  const reviewedFields = ['product', 'variety', ...QUALITY_KEYS] as const;
  return reviewedFields.some((field) => before[field] !== after[field]);
}

/** Rounds up to one decimal, so that a file over the limit never displays as equal to it. */
export function convertToMegabytes(byteCount: number): number {
  return Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
}

export function assertVideoSize(byteCount: number): void {
  if (byteCount === 0) throw new DomainError('videoEmpty');
  if (byteCount > MAX_VIDEO_BYTES) {
    throw new DomainError('videoTooLarge', { megabytes: convertToMegabytes(byteCount) });
  }
}

/** Returns whole seconds. Rounding admits the extra frames of a recorder that stops at the limit. */
export function validateVideoSeconds(exactSeconds: number): number {
  const seconds = Math.max(1, Math.round(exactSeconds));
  if (seconds > LIMITS.maxVideoSeconds) throw new DomainError('videoTooLong', { seconds });
  return seconds;
}
