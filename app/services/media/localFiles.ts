import type { ByteSource } from '@ruisetu/domain/video/boxReader';
import type { Patch } from '@ruisetu/domain/video/tagPatches';
import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { MediaFile } from './MediaStore';
import type { SourceFile } from './SourceFile';

/** In the document directory, because the system may clear the cache while a draft is waiting. */
function getSampleDirectory(): Directory {
  return new Directory(Paths.document, 'samples');
}

function accessFile<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/** Reads through a handle, because `File.slice` loads the whole file. */
export async function openByteSource({ uri }: SourceFile): Promise<ByteSource> {
  const file = new File(uri);
  return {
    size: file.size,
    read: async (offset, length) =>
      accessFile(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
  };
}

/** Copies the file at `uri` and applies `patches` to the copy. The original is never written. */
export async function createLocalCopy(
  { uri }: SourceFile,
  contentType: MediaFile['contentType'],
  patches: Patch[],
): Promise<MediaFile> {
  const directory = getSampleDirectory();
  directory.create({ idempotent: true });
  const copy = new File(
    directory,
    `${randomUUID()}.${contentType === 'video/mp4' ? 'mp4' : 'jpg'}`,
  );
  await new File(uri).copy(copy);
  accessFile(copy, FileMode.ReadWrite, (handle) => {
    for (const { offset, bytes } of patches) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }
  });
  return { uri: copy.uri, size: copy.size, contentType };
}

export function doesLocalFileExist({ uri }: MediaFile): boolean {
  return new File(uri).exists;
}

export function deleteLocalFile(file: MediaFile): void {
  if (doesLocalFileExist(file)) new File(file.uri).delete();
}

export function deleteAllLocalFiles(): void {
  const directory = getSampleDirectory();
  if (directory.exists) directory.delete();
}
