import type { ByteSource } from '@ruisetu/domain/video/boxReader';
import type { Patch } from '@ruisetu/domain/video/tagPatches';

import type { MediaFile } from './MediaStore';
import type { SourceFile } from './SourceFile';

/** The object URLs of this page. They do not survive a reload. */
const objectUrls = new Set<string>();

async function resolveBlob({ uri, file }: SourceFile): Promise<Blob> {
  return file ?? (await fetch(uri)).blob();
}

export async function openByteSource(source: SourceFile): Promise<ByteSource> {
  const blob = await resolveBlob(source);
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Joins `patches` with slices of the original, which a Blob references without reading them. */
export async function createLocalCopy(
  source: SourceFile,
  contentType: MediaFile['contentType'],
  patches: Patch[],
): Promise<MediaFile> {
  const original = await resolveBlob(source);
  const parts: BlobPart[] = [];
  let copiedUpTo = 0;
  for (const { offset, bytes } of patches) {
    parts.push(original.slice(copiedUpTo, offset), bytes);
    copiedUpTo = offset + bytes.length;
  }
  const copy = new Blob([...parts, original.slice(copiedUpTo)], { type: contentType });
  const objectUrl = URL.createObjectURL(copy);
  objectUrls.add(objectUrl);
  return { uri: objectUrl, size: copy.size, contentType };
}

export function doesLocalFileExist({ uri }: MediaFile): boolean {
  return objectUrls.has(uri);
}

export function deleteLocalFile({ uri }: MediaFile): void {
  URL.revokeObjectURL(uri);
  objectUrls.delete(uri);
}

export function deleteAllLocalFiles(): void {
  for (const uri of objectUrls) URL.revokeObjectURL(uri);
  objectUrls.clear();
}
