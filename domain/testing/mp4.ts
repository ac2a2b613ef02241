// Builds small files with the box layouts of phone recordings. They have no decodable picture.

export const POSITION = '+21.1458+079.0882/';
export const PHONE_MODEL = 'ExamplePhone 12';
export const MEDIA_BYTES = 'media samples';

export function encodeUint32(...values) {
  const buffer = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => buffer.writeUInt32BE(value, 4 * index));
  return buffer;
}

export function buildBox(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeUint32(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

export function buildTrack({
  handler = 'vide',
  format = 'avc1',
  description = '',
  tickCount = 0,
  extra = [],
} = {}) {
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsd', encodeUint32(0, 1), buildBox(format, description)),
    buildBox('stts', encodeUint32(0, 1, 1, tickCount)),
  );
  const media = buildBox(
    'mdia',
    buildBox('mdhd', encodeUint32(0, 0, 0, 1000, tickCount)),
    buildBox('hdlr', encodeUint32(0, 0), handler),
    buildBox('minf', sampleTable),
  );
  return buildBox('trak', buildBox('tkhd', encodeUint32(0, 0, 0, 1)), media, ...extra);
}

export function buildMovie({ seconds = 30, tracks = [buildTrack()], extra = [] } = {}) {
  return buildBox(
    'moov',
    buildBox('mvhd', encodeUint32(0, 0, 0, 1000, seconds * 1000)),
    ...tracks,
    ...extra,
  );
}

export const FILE_TYPE = buildBox('ftyp', 'mp42');
export const MEDIA = buildBox('mdat', MEDIA_BYTES);
export const POSITION_TAG = buildBox('udta', buildBox('©xyz', POSITION));
export const MODEL_TAG = buildBox('meta', buildBox('ilst', PHONE_MODEL, POSITION));

/** A recording with its index at the end. */
export function buildRecording(movieOptions = {}, ...trailer) {
  return Buffer.concat([FILE_TYPE, MEDIA, buildMovie(movieOptions), ...trailer]);
}
