/** A file that the app reads and does not own, such as a picked video. */
export interface SourceFile {
  uri: string;
  /** In a browser, the content of `uri`. Fetching a large `blob:` URL would copy all of it. */
  file?: Blob;
}
