import { DomainError } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import type { SampleMedia } from '@ruisetu/domain/sample';
import { useEffect, useRef, useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { getDependencies } from '../../services/dependencies';
import type { LocalSample, SampleChange } from '../../services/media/localSample';
import { uploadSample } from '../../services/media/uploadSample';

interface SampleUpload {
  /** Uploads the video if needed, then attaches it to `lot` or removes the lot's video. */
  applyChange: (lot: Lot, change: SampleChange) => Promise<void>;
  /** Null unless an upload is running. */
  percent: number | null;
  cancel: () => void;
}

/** `onUploaded` receives the change with its media keys, to keep for a retry. */
export function useSampleUpload(onUploaded: (change: SampleChange) => void): SampleUpload {
  const setLotSample = useMutation('setLotSample');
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

  async function applyChange(lot: Lot, change: SampleChange): Promise<void> {
    if (change.kind === 'keep') return;
    const media = change.kind === 'replace' ? await uploadOnce(change.sample) : null;
    if (lot.videoKey !== (media?.videoKey ?? null)) await setLotSample({ lotId: lot.id, media });
  }

  return { applyChange, percent, cancel: () => abortController.current?.abort() };
}
