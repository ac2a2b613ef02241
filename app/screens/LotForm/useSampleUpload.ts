import { DomainError } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import { getSampleMedia, type SampleMedia } from '@ruisetu/domain/sample';
import { useEffect, useRef, useState } from 'react';

import { getDependencies } from '../../services/dependencies';
import type { LocalSample, SampleChange } from '../../services/media/localSample';
import { uploadSample } from '../../services/media/uploadSample';

interface SampleUpload {
  /** Returns the media that `lot` has after `change`, uploading it if it is new. */
  resolveMedia: (lot: Lot, change: SampleChange) => Promise<SampleMedia | null>;
  /** Null unless an upload is running. */
  percent: number | null;
  cancel: () => void;
}

/** `onUploaded` receives the change with its media keys, to keep for a retry. */
export function useSampleUpload(onUploaded: (change: SampleChange) => void): SampleUpload {
  const [percent, setPercent] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function uploadOnce(sample: LocalSample): Promise<SampleMedia> {
    if (sample.uploadedMedia) return sample.uploadedMedia;
    const { mediaStore } = getDependencies();
    if (!mediaStore) throw new DomainError('uploadFailed');

    abortController.current = new AbortController();
    setPercent(0);
    try {
      const reportProgress = (fraction: number): void => setPercent(Math.round(fraction * 100));
      const uploadedMedia = await uploadSample(
        mediaStore,
        sample,
        reportProgress,
        abortController.current.signal,
      );
      onUploaded({ kind: 'replace', sample: { ...sample, uploadedMedia } });
      return uploadedMedia;
    } finally {
      setPercent(null);
    }
  }

  async function resolveMedia(lot: Lot, change: SampleChange): Promise<SampleMedia | null> {
    if (change.kind === 'replace') return uploadOnce(change.sample);
    return change.kind === 'keep' ? getSampleMedia(lot) : null;
  }

  return { resolveMedia, percent, cancel: () => abortController.current?.abort() };
}
