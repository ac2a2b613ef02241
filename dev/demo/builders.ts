import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { CallableInput, CallableOutput } from '@ruisetu/domain/contract';
import { createDefaultTerms } from '@ruisetu/domain/forms/offerForm';
import type { Lot } from '@ruisetu/domain/lot';
import type { SampleMedia } from '@ruisetu/domain/sample';
import type { FirmInput } from '@ruisetu/domain/schemas/account';
import type { OfferInput } from '@ruisetu/domain/schemas/offer';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { AuthenticatedName } from '../../functions/actions';
import { collections } from '../../functions/database';
import { executeAction } from '../../functions/executeAction';
import { LOOPBACK, type Ports } from '../addresses';

// Builds data by running the real actions in this process. The seed, tests and benchmark use it.

const CLIP_SECONDS = { kapas: 14, lint: 30, 'lint-creamy': 18 };
export type ClipName = keyof typeof CLIP_SECONDS;

export const VERIFY_VERDICT = {
  decision: 'verify',
  isClear: true,
  matchesGrade: true,
  isAnonymous: true,
  showsLotCode: false,
} as const;

/** Runs a mutation as `userId`, at the time `now` if given, with a new request id unless `input` has one. */
export function runMutation<Name extends AuthenticatedName>(
  userId: string,
  name: Name,
  input: Omit<CallableInput<Name>, 'requestId'>,
  now?: number,
): Promise<CallableOutput<Name>> {
  return executeAction(
    name,
    { requestId: randomUUID(), ...input },
    userId,
    () => now ?? Date.now(),
  );
}

export async function readDocument<Document>(
  reference: DocumentReference<Document>,
): Promise<Document> {
  const document = (await reference.get()).data();
  if (!document) throw new Error(`Document ${reference.path} does not exist`);
  return document;
}

/** Registers a pending firm for `phone` and returns its user id. */
export async function registerFirm(phone: string, firm: FirmInput): Promise<string> {
  const userId = collections.profiles.doc().id;
  await collections.phoneIndex.doc(phone).create({ userId });
  await runMutation(userId, 'saveFirm', { firm, language: 'en' });
  return userId;
}

/** The whole of `lot` at its asking price on the composer's default terms, with `overrides`. */
export function createOfferInput(lot: Lot, overrides: Partial<OfferInput> = {}): OfferInput {
  const { commissions, ...terms } = createDefaultTerms(lot, Date.now());
  return { ...terms, brokerage: null, note: '', ...overrides };
}

/** Uploads a demo clip and its poster to the shared media store. */
export async function uploadClip(ports: Ports, clipName: ClipName): Promise<SampleMedia> {
  async function uploadFile(extension: string, contentType: string): Promise<string> {
    const response = await fetch(`http://${LOOPBACK}:${ports.standIns}/media`, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body: new Uint8Array(await readFile(`dev/demo/clips/${clipName}.${extension}`)),
    });
    return response.text();
  }
  return {
    videoKey: await uploadFile('mp4', 'video/mp4'),
    posterKey: await uploadFile('jpg', 'image/jpeg'),
    videoSeconds: CLIP_SECONDS[clipName],
  };
}
