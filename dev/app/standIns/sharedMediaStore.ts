import type { MediaStore } from '@ruisetu/app/services/media/MediaStore';

import { postFile } from './postFile';

/** Keeps media on the stand-in server at `baseUrl`, where every device can see it. */
export function createSharedMediaStore(baseUrl: string): MediaStore {
  return {
    async upload(file, onProgress, signal) {
      if (signal?.aborted) throw new Error('Upload aborted');
      const { status, body } = await postFile(baseUrl, file, onProgress, signal);
      if (status !== 201) throw new Error(`Media server responded with HTTP ${status}`);
      return body;
    },
    urlFor: (key) => `${baseUrl}/${key}`,
  };
}
