import type { PostFile } from './postFile';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const postFile: PostFile = async (url, file, onProgress, signal) => {
  const blob = await (await fetch(file.uri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded, total }): void => onProgress(loaded / total);
    request.onload = (): void => resolve({ status: request.status, body: request.responseText });
    request.onerror = (): void => reject(new Error('Upload failed'));
    request.onabort = (): void => reject(new Error('Upload aborted'));
    signal?.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    request.send(blob);
  });
};
