import type { SampleMedia } from '@ruisetu/domain/sample';

import { deleteLocalFile } from './localFiles';
import type { MediaFile } from './MediaStore';

/** A sample whose tags have been removed. Only `prepareSample` creates one. */
export interface LocalSample {
  video: MediaFile;
  poster: MediaFile | null;
  seconds: number;
  /** Set after the upload, so that retrying a later step does not upload again. */
  uploadedMedia?: SampleMedia;
}

/** What saving a lot does to its video. */
export type SampleChange =
  { kind: 'keep' } | { kind: 'remove' } | { kind: 'replace'; sample: LocalSample };

export function deleteSampleFiles(change: SampleChange): void {
  if (change.kind !== 'replace') return;
  deleteLocalFile(change.sample.video);
  if (change.sample.poster) deleteLocalFile(change.sample.poster);
}
