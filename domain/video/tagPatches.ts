import { type Box, type BoxReader, HEADER_SIZE } from './boxReader';

/** Bytes to overwrite at `offset`. Patches never overlap and never change the file's size. */
export interface Patch {
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The children that playback needs, by container. Any other child may hold a vendor's tags. */
const PLAYBACK_BOXES = new Map([
  ['file', ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp']],
  ['moov', ['mvhd', 'trak', 'mvex', 'iods']],
  ['trak', ['tkhd', 'mdia', 'edts', 'tref', 'tapt']],
  ['mdia', ['mdhd', 'hdlr', 'minf']],
  ['minf', ['vmhd', 'smhd', 'gmhd', 'nmhd', 'sthd', 'hmhd', 'hdlr', 'dinf', 'stbl']],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', 'sdtp', 'sbgp', 'sgpd', 'subs']],
]);
const PADDING_TYPES = ['free', 'skip', 'wide'];
const MAX_INSPECTED_PADDING_BYTES = 512 * 1024;

// Zero patches are views of this buffer, so blanking a large box allocates nothing.
const ZERO_CHUNK = new Uint8Array(256 * 1024);

/** Replaces the bytes from `start` to `end` with one zero-filled `free` box. */
export function createBlankingPatches(start: number, end: number): Patch[] {
  if (start === end) return [];
  const firstChunk = ZERO_CHUNK.slice(0, end - start);
  if (firstChunk.length >= HEADER_SIZE) {
    new DataView(firstChunk.buffer).setUint32(0, end - start);
    firstChunk.set(
      Array.from('free', (character) => character.charCodeAt(0)),
      4,
    );
  }

  const patches = [{ offset: start, bytes: firstChunk }];
  for (let offset = start + ZERO_CHUNK.length; offset < end; offset += ZERO_CHUNK.length) {
    patches.push({ offset, bytes: ZERO_CHUNK.subarray(0, end - offset) });
  }
  return patches;
}

/** An editor may leave an old index, with its tags, inside a padding box. */
async function isZeroedPadding(reader: BoxReader, box: Box): Promise<boolean> {
  if (!PADDING_TYPES.includes(box.type)) return false;
  if (box.end - box.bodyStart > MAX_INSPECTED_PADDING_BYTES) return false;
  const { buffer, byteOffset, byteLength } = await reader.readBody(box);
  return new Uint8Array(buffer, byteOffset, byteLength).every((byte) => byte === 0);
}

/** Returns the patches that blank every box that playback does not need, in offset order. */
export async function listTagPatches(
  reader: BoxReader,
  boxes: Box[],
  containerType: string = 'file',
): Promise<Patch[]> {
  const patchLists: Patch[][] = [];
  for (const box of boxes) {
    const isNeeded = PLAYBACK_BOXES.get(containerType)?.includes(box.type);
    if (isNeeded && PLAYBACK_BOXES.has(box.type)) {
      patchLists.push(await listTagPatches(reader, await reader.listChildren(box), box.type));
    } else if (!isNeeded && !(await isZeroedPadding(reader, box))) {
      patchLists.push(createBlankingPatches(box.start, box.end));
    }
  }
  return patchLists.flat();
}
