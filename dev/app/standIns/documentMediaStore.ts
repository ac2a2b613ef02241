import type { MediaStore } from '@ruisetu/app/services/media/MediaStore';
import { assertVideoSize } from '@ruisetu/domain/sample';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { formatMediaKey } from '../../standIns/mediaKey';

/** Keeps media in this phone's document directory, where no other device can see it. */
export function createDocumentMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, 'media');
  return {
    async upload({ uri, contentType }, onProgress, signal) {
      const source = new File(uri);
      assertVideoSize(source.size);
      if (signal?.aborted) throw new Error('Upload aborted');

      const key = formatMediaKey(randomUUID(), contentType);
      directory.create({ idempotent: true });
      await source.copy(new File(directory, key));
      onProgress(1);
      return key;
    },
    urlFor: (key) => new File(directory, key).uri,
  };
}
