/** A file on this device. In a browser, `uri` is a `blob:` URL. */
export interface MediaFile {
  uri: string;
  size: number;
  contentType: 'video/mp4' | 'image/jpeg';
}

export interface MediaStore {
  /**
   * Stores `file` under a new random key that matches `VIDEO_KEY_PATTERN` or `POSTER_KEY_PATTERN`,
   * and returns the key. `onProgress` receives a fraction from 0 to 1. Rejects when the file
   * exceeds `MAX_VIDEO_BYTES` or `signal` aborts.
   */
  upload(
    file: MediaFile,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Returns a URL for `key`. An HTTP server must answer byte ranges, or iOS will not play it. */
  urlFor(key: string): string;
}
