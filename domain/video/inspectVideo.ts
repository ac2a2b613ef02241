import { DomainError } from '../errors';
import { type Box, BoxReader, type ByteSource, decodeAscii, findBox } from './boxReader';
import { readSeconds } from './duration';
import { createBlankingPatches, listTagPatches, type Patch } from './tagPatches';

export interface VideoInspection {
  seconds: number;
  /** The video track's sample format, such as `avc1` or `hvc1`. */
  codec: string;
  /** Applied to a copy of the file, these remove its position, device model and other tags. */
  patches: Patch[];
}

interface Track {
  box: Box;
  handler: string;
  format: string;
  hasPositions: boolean;
}

const MEDIA_BOX_TYPES = ['moov', 'mdat', 'moof'];
// These tracks store positions among the media samples, where a patch cannot reach them.
const POSITION_FORMATS = ['gpmd', 'camm', 'djmd'];
const POSITION_METADATA_KEY = 'quicktime.location';
const MAX_DESCRIPTION_BYTES = 64 * 1024;

async function readTrack(reader: BoxReader, box: Box): Promise<Track> {
  const hdlr = await reader.readBody(await reader.findDescendant(box, ['mdia', 'hdlr']));
  const stsd = await reader.readBody(
    await reader.findDescendant(box, ['mdia', 'minf', 'stbl', 'stsd']),
  );
  const description = decodeAscii(stsd, 0, Math.min(stsd.byteLength, MAX_DESCRIPTION_BYTES));
  const format = description.slice(12, 16);
  return {
    box,
    handler: decodeAscii(hdlr, 8, 4),
    format,
    hasPositions: POSITION_FORMATS.includes(format) || description.includes(POSITION_METADATA_KEY),
  };
}

async function parseVideo(source: ByteSource): Promise<VideoInspection> {
  const reader = new BoxReader(source);
  const boxes = await reader.listBoxes(0, source.size);

  // Bytes after the last whole box are a truncated media box or a vendor's trailer.
  const trailerStart = boxes.at(-1)?.end ?? 0;
  const trailer = await reader.readHeader(trailerStart, source.size);
  const isTruncated = trailer !== null && MEDIA_BOX_TYPES.includes(trailer.type);
  const hasMedia = boxes.some((box) => box.type === 'mdat');
  if (isTruncated || !hasMedia) throw new DomainError('videoInvalid');

  const tracks: Track[] = [];
  for (const box of await reader.listChildren(findBox(boxes, 'moov'))) {
    if (box.type === 'trak') tracks.push(await readTrack(reader, box));
  }
  const videoTrack = tracks.find((track) => track.handler === 'vide');
  if (!videoTrack) throw new DomainError('videoInvalid');
  if (tracks.some((track) => track.hasPositions)) throw new DomainError('videoHasPositionTrack');

  const seconds = await readSeconds(reader, boxes, videoTrack.box);
  if (!Number.isFinite(seconds) || seconds <= 0) throw new DomainError('videoInvalid');

  const tagPatches = await listTagPatches(reader, boxes);
  const trailerPatches = createBlankingPatches(trailerStart, source.size);
  return { seconds, codec: videoTrack.format, patches: [...tagPatches, ...trailerPatches] };
}

/** Reads the headers of an MP4 or MOV file. Rejects with a `DomainError` for anything else. */
export async function inspectVideo(source: ByteSource): Promise<VideoInspection> {
  if (source.size === 0) throw new DomainError('videoEmpty');
  try {
    return await parseVideo(source);
  } catch (error) {
    // DataView throws RangeError when a box is shorter than its declared fields.
    if (error instanceof RangeError) throw new DomainError('videoInvalid', {}, { cause: error });
    throw error;
  }
}
