import { DomainError } from '../errors';

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** An ISO base media (MP4, MOV) box. Offsets are absolute, and `end` is exclusive. */
export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

export const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const READ_AHEAD_BYTES = 512;
const MAX_READ_BYTES = 8 * 1024 * 1024;
const MAX_BOX_COUNT = 200_000;

export function decodeAscii(view: DataView, offset: number, length: number): string {
  return Array.from({ length }, (_, index) =>
    String.fromCharCode(view.getUint8(offset + index)),
  ).join('');
}

export function findBox(boxes: Box[], type: string): Box {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new DomainError('videoInvalid');
  return box;
}

/** Reads boxes within a fixed budget of bytes and headers, so a malformed file fails quickly. */
export class BoxReader {
  private readonly source: ByteSource;
  private buffer: Uint8Array = new Uint8Array(0);
  private bufferOffset = 0;
  private readByteCount = 0;
  private boxCount = 0;

  constructor(source: ByteSource) {
    this.source = source;
  }

  async readBody(box: Box): Promise<DataView> {
    return this.readRange(box.bodyStart, box.end - box.bodyStart);
  }

  /** Returns the header at `start`, whose `end` is not checked, or null if none fits `limit`. */
  async readHeader(start: number, limit: number): Promise<Box | null> {
    if (limit - start < HEADER_SIZE) return null;
    this.boxCount += 1;
    if (this.boxCount > MAX_BOX_COUNT) throw new DomainError('videoInvalid');

    const view = await this.readRange(start, Math.min(LARGE_HEADER_SIZE, limit - start));
    const type = decodeAscii(view, 4, 4);
    const size = view.getUint32(0);
    // Size 1 means that a 64-bit size follows. Size 0 means "to the end of the container".
    if (size === 1 && view.byteLength === LARGE_HEADER_SIZE) {
      const end = start + Number(view.getBigUint64(HEADER_SIZE));
      return { type, start, bodyStart: start + LARGE_HEADER_SIZE, end };
    }
    return { type, start, bodyStart: start + HEADER_SIZE, end: size === 0 ? limit : start + size };
  }

  /** Lists consecutive boxes from `start`, up to the first that does not fit `limit`. */
  async listBoxes(start: number, limit: number): Promise<Box[]> {
    const boxes: Box[] = [];
    let box = await this.readHeader(start, limit);
    while (box && box.end >= box.bodyStart && box.end <= limit) {
      boxes.push(box);
      box = await this.readHeader(box.end, limit);
    }
    return boxes;
  }

  /** Rejects a container with unparsed content, because that content could hold a tag. */
  async listChildren(parent: Box): Promise<Box[]> {
    const children = await this.listBoxes(parent.bodyStart, parent.end);
    const parsedEnd = children.at(-1)?.end ?? parent.bodyStart;
    if (parent.end - parsedEnd >= HEADER_SIZE) throw new DomainError('videoInvalid');
    return children;
  }

  async findDescendant(parent: Box, path: string[]): Promise<Box> {
    let box = parent;
    for (const type of path) box = findBox(await this.listChildren(box), type);
    return box;
  }

  private async readRange(offset: number, length: number): Promise<DataView> {
    const isBuffered =
      offset >= this.bufferOffset && offset + length <= this.bufferOffset + this.buffer.length;
    if (!isBuffered) {
      const readLength = Math.min(Math.max(length, READ_AHEAD_BYTES), this.source.size - offset);
      this.readByteCount += readLength;
      if (this.readByteCount > MAX_READ_BYTES) throw new DomainError('videoInvalid');
      this.buffer = await this.source.read(offset, readLength);
      this.bufferOffset = offset;
      if (this.buffer.length < length) throw new DomainError('videoInvalid');
    }
    const byteOffset = this.buffer.byteOffset + offset - this.bufferOffset;
    return new DataView(this.buffer.buffer, byteOffset, length);
  }
}
