import type { MediaFile } from '@ruisetu/app/services/media/MediaStore';
import { File } from 'expo-file-system';

export type PostFile = (
  url: string,
  file: MediaFile,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
) => Promise<{ status: number; body: string }>;

export const postFile: PostFile = (url, file, onProgress, signal) =>
  new File(file.uri).upload(url, {
    headers: { 'Content-Type': file.contentType },
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    signal,
  });
