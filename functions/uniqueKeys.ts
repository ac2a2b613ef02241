import { randomInt } from 'node:crypto';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { collections, readOptional } from './database';
import type { UniqueKey } from './documents';

/** Omits 0, 1, I, L and O, which are confused in handwriting. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const ATTEMPTS_PER_LENGTH = 4;

const CODE_FORMATS = {
  tradingId: { prefix: 'TR', alphabet: '0123456789', length: 5 },
  lotCode: { prefix: 'L', alphabet: CODE_ALPHABET, length: 4 },
  dealCode: { prefix: 'D', alphabet: CODE_ALPHABET, length: 5 },
};
type CodeKind = keyof typeof CODE_FORMATS;

export function getUniqueKey(
  kind: CodeKind | 'lotId' | 'mediaKey' | 'buyerAndLot',
  value: string,
): DocumentReference<UniqueKey> {
  return collections.uniqueKeys.doc(`${kind}:${value}`);
}

/**
 * Returns a random code that has no unique key yet; the caller writes the key in the same
 * transaction. Repeated collisions lengthen the code, so the code space cannot run out.
 */
export async function generateUnusedCode(
  transaction: Transaction,
  kind: CodeKind,
): Promise<string> {
  const { prefix, alphabet, length } = CODE_FORMATS[kind];
  for (let attempt = 0; ; attempt += 1) {
    const characters = Array.from(
      { length: length + Math.floor(attempt / ATTEMPTS_PER_LENGTH) },
      () => alphabet[randomInt(alphabet.length)],
    );
    const code = `${prefix}-${characters.join('')}`;
    if ((await readOptional(transaction, getUniqueKey(kind, code))) === null) return code;
  }
}
