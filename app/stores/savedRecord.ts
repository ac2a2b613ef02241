import { str as calculateCrc32 } from 'crc-32';

/** Raise this with any change to a saved shape, and migrate older records in `decodeRecord`. */
const FORMAT_VERSION = 1;

export interface SavedRecord {
  userId: string;
  value: unknown;
}

interface Envelope extends SavedRecord {
  version: number;
  checksum: number;
}

function calculateChecksum({ userId, value }: SavedRecord): number {
  return calculateCrc32(JSON.stringify([userId, value]));
}

export function encodeRecord(record: SavedRecord): string {
  const envelope: Envelope = {
    version: FORMAT_VERSION,
    checksum: calculateChecksum(record),
    ...record,
  };
  return JSON.stringify(envelope);
}

/** Throws for a corrupt record or an unknown version. */
export function decodeRecord(text: string): SavedRecord {
  const { version, checksum, userId, value } = JSON.parse(text) as Envelope;
  if (version !== FORMAT_VERSION) throw new Error(`Unknown saved record version: ${version}`);
  if (checksum !== calculateChecksum({ userId, value }))
    throw new Error('Saved record checksum mismatch');
  return { userId, value };
}
