import { type Box, type BoxReader, findBox } from './boxReader';

// Field offsets and flags follow ISO/IEC 14496-12. Version 1 of a box widens its times to 64 bits.
const TFHD_BASE_DATA_OFFSET = 0x1;
const TFHD_SAMPLE_DESCRIPTION = 0x2;
const TFHD_DEFAULT_DURATION = 0x8;
const TRUN_HEADER_FIELDS = [0x1, 0x4];
const TRUN_SAMPLE_DURATION = 0x100;
const TRUN_SAMPLE_FIELDS = [TRUN_SAMPLE_DURATION, 0x200, 0x400, 0x800];
const UNKNOWN_DURATION = 0xffffffff;

interface Timing {
  ticksPerSecond: number;
  /** Zero when the header does not state a duration. */
  tickCount: number;
}

function filterBoxes(boxes: Box[], type: string): Box[] {
  return boxes.filter((box) => box.type === type);
}

/** Parses the body of an `mvhd` or `mdhd` box. */
function parseTiming(body: DataView): Timing {
  const isVersion1 = body.getUint8(0) === 1;
  const offset = isVersion1 ? 20 : 12;
  const ticksPerSecond = body.getUint32(offset);
  if (body.getUint32(offset + 4) === UNKNOWN_DURATION) return { ticksPerSecond, tickCount: 0 };
  const tickCount = isVersion1 ? Number(body.getBigUint64(offset + 4)) : body.getUint32(offset + 4);
  return { ticksPerSecond, tickCount };
}

/** Sums the body of an `stts` box. */
function sumSampleTable(body: DataView): number {
  let tickCount = 0;
  for (let index = 0; index < body.getUint32(4); index += 1) {
    tickCount += body.getUint32(8 + index * 8) * body.getUint32(12 + index * 8);
  }
  return tickCount;
}

/** Sums the body of a `trun` box. */
function sumTrackRun(body: DataView, defaultDuration: number): number {
  const flags = body.getUint32(0);
  const sampleCount = body.getUint32(4);
  if (!(flags & TRUN_SAMPLE_DURATION)) return sampleCount * defaultDuration;

  const firstOffset = 8 + 4 * TRUN_HEADER_FIELDS.filter((flag) => flags & flag).length;
  const stride = 4 * TRUN_SAMPLE_FIELDS.filter((flag) => flags & flag).length;
  let tickCount = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    tickCount += body.getUint32(firstOffset + index * stride);
  }
  return tickCount;
}

/** Parses the body of a `tfdt` box. */
function parseStartTime(body: DataView): number {
  return body.getUint8(0) === 1 ? Number(body.getBigUint64(4)) : body.getUint32(4);
}

/** Parses the body of a `tfhd` box. */
function parseDefaultDuration(body: DataView): number | null {
  const flags = body.getUint32(0);
  if (!(flags & TFHD_DEFAULT_DURATION)) return null;
  const skippedBytes =
    (flags & TFHD_BASE_DATA_OFFSET ? 8 : 0) + (flags & TFHD_SAMPLE_DESCRIPTION ? 4 : 0);
  return body.getUint32(8 + skippedBytes);
}

async function readTrackDefaultDuration(
  reader: BoxReader,
  mvex: Box,
  trackId: number,
): Promise<number> {
  for (const trex of filterBoxes(await reader.listChildren(mvex), 'trex')) {
    const body = await reader.readBody(trex);
    if (body.getUint32(4) === trackId) return body.getUint32(12);
  }
  return 0;
}

/** Returns the time at which the track's samples in `moof` end, given where the previous ones did. */
async function readFragmentEnd(
  reader: BoxReader,
  moof: Box,
  trackId: number,
  trackDefaultDuration: number,
  previousEnd: number,
): Promise<number> {
  let tickCount = previousEnd;
  for (const traf of filterBoxes(await reader.listChildren(moof), 'traf')) {
    const children = await reader.listChildren(traf);
    const tfhd = await reader.readBody(findBox(children, 'tfhd'));
    if (tfhd.getUint32(4) !== trackId) continue;
    for (const tfdt of filterBoxes(children, 'tfdt')) {
      tickCount = parseStartTime(await reader.readBody(tfdt));
    }
    const defaultDuration = parseDefaultDuration(tfhd) ?? trackDefaultDuration;
    for (const trun of filterBoxes(children, 'trun')) {
      tickCount += sumTrackRun(await reader.readBody(trun), defaultDuration);
    }
  }
  return tickCount;
}

/**
 * Returns the movie header's duration. For a fragmented file, or a header without a duration,
 * returns the end time of the video track's last sample.
 */
export async function readSeconds(
  reader: BoxReader,
  topLevelBoxes: Box[],
  videoTrack: Box,
): Promise<number> {
  const movieBoxes = await reader.listChildren(findBox(topLevelBoxes, 'moov'));
  const movie = parseTiming(await reader.readBody(findBox(movieBoxes, 'mvhd')));
  const fragments = filterBoxes(topLevelBoxes, 'moof');
  if (fragments.length === 0 && movie.tickCount > 0) return movie.tickCount / movie.ticksPerSecond;

  const readTrackBox = async (...path: string[]): Promise<DataView> =>
    reader.readBody(await reader.findDescendant(videoTrack, path));
  const { ticksPerSecond } = parseTiming(await readTrackBox('mdia', 'mdhd'));
  let tickCount = sumSampleTable(await readTrackBox('mdia', 'minf', 'stbl', 'stts'));

  if (fragments.length > 0) {
    const tkhd = await readTrackBox('tkhd');
    const trackId = tkhd.getUint32(tkhd.getUint8(0) === 1 ? 20 : 12);
    const defaultDuration = await readTrackDefaultDuration(
      reader,
      findBox(movieBoxes, 'mvex'),
      trackId,
    );
    for (const moof of fragments) {
      tickCount = await readFragmentEnd(reader, moof, trackId, defaultDuration, tickCount);
    }
  }
  return tickCount / ticksPerSecond;
}
