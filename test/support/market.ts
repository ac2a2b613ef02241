import { randomInt, randomUUID } from 'node:crypto';

import { buildLotInput } from '@ruisetu/domain/testing/fixtures';

import { createOfferInput, readDocument, runMutation } from '../../dev/demo/builders';
import { formatMediaKey } from '../../dev/standIns/mediaKey';
import { collections, database, getTimeline } from '../../functions/database';

// Every test creates its own users and lots, so tests share one emulator without sharing data.

export function generatePhone() {
  return `+919${randomInt(1e8, 1e9)}`;
}

export function generateWord() {
  return `Q${Array.from({ length: 7 }, () => 'bcdfghjklmnpqrstvwxz'[randomInt(20)]).join('')}`;
}

export function generateMedia() {
  return {
    videoKey: formatMediaKey(randomUUID(), 'video/mp4'),
    posterKey: formatMediaKey(randomUUID(), 'image/jpeg'),
    videoSeconds: 30,
  };
}

export function buildFirm(overrides = {}) {
  return {
    firmName: `${generateWord()} Ginning`,
    firmType: 'ginner',
    gst: `27${generateWord().slice(0, 5).toUpperCase()}${randomInt(1000, 9999)}A1Z0`,
    state: 'maharashtra',
    district: 'Akola',
    contactPerson: generateWord(),
    whatsapp: generatePhone(),
    whatsappOptIn: false,
    ...overrides,
  };
}

/** Writes an approved account directly, and returns its profile merged with its identity. */
export async function createUser(profileOverrides = {}) {
  const { firmName, gst, contactPerson, whatsapp, ...profileFields } = buildFirm();
  const identity = { firmName, gst, contactPerson, whatsapp, phone: generatePhone() };
  const profile = {
    ...profileFields,
    id: collections.profiles.doc().id,
    tradingId: `TR-${randomInt(1e5, 1e6)}`,
    language: 'en',
    status: 'approved',
    rejectReason: null,
    isAdmin: false,
    revision: 1,
    deletionRequestedAt: null,
    createdAt: Date.now(),
    ...profileOverrides,
  };
  await database
    .batch()
    .create(collections.profiles.doc(profile.id), profile)
    .create(collections.identities.doc(profile.id), identity)
    .create(collections.phoneIndex.doc(identity.phone), { userId: profile.id })
    .commit();
  return { ...profile, ...identity };
}

export async function readQuery(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export const readProfile = (userId) => readDocument(collections.profiles.doc(userId));
export const readLot = (lotId) => readDocument(collections.lots.doc(lotId));
export const readNegotiation = ({ negotiationId }) =>
  readDocument(collections.negotiations.doc(negotiationId));
export const readTimeline = ({ negotiationId }) =>
  readQuery(getTimeline(negotiationId).orderBy('sequence'));

export function readNotifications(user, key) {
  return readQuery(
    collections.notifications.where('userId', '==', user.id).where('key', '==', key),
  );
}

export function readSendLog(user, channel) {
  return readQuery(
    collections.sendLog.where('userId', '==', user.id).where('channel', '==', channel),
  );
}

export async function createDraft(seller, overrides = {}) {
  const lotId = randomUUID();
  await runMutation(seller.id, 'saveLot', { lotId, lot: buildLotInput(overrides) });
  return readLot(lotId);
}

export async function createOpenLot(seller, { media, ...overrides } = {}) {
  const { id: lotId } = await createDraft(seller, overrides);
  if (media) await runMutation(seller.id, 'setLotSample', { lotId, media });
  await runMutation(seller.id, 'publishLot', { lotId });
  return readLot(lotId);
}

/** Returns `{ negotiationId, offerId }`, which is the input of a move. */
export function submitOffer(buyer, lot, overrides = {}, now = undefined) {
  const input = {
    lotId: lot.id,
    lotRevision: lot.revision,
    offer: createOfferInput(lot, overrides),
  };
  return runMutation(buyer.id, 'submitOffer', input, now);
}

export async function counterOffer(user, lot, target, overrides = {}) {
  const response = { move: 'counter', offer: createOfferInput(lot, overrides) };
  return { ...target, ...(await runMutation(user.id, 'respondOffer', { ...target, response })) };
}

/** Creates a buyer who holds the seller's counter-offer on `lot`. */
export async function createCounteredBuyer(seller, lot, overrides = {}) {
  const buyer = await createUser();
  return {
    buyer,
    target: await counterOffer(seller, lot, await submitOffer(buyer, lot, overrides), overrides),
  };
}

/** Creates a seller, a buyer, a lot and a first offer that awaits the seller. */
export async function createNegotiation({ lot: lotOverrides, offer, now } = {}) {
  const [seller, buyer] = await Promise.all([createUser(), createUser()]);
  const lot = await createOpenLot(seller, lotOverrides);
  return { seller, buyer, lot, target: await submitOffer(buyer, lot, offer, now) };
}

export function sendMessage(user, { negotiationId }, body) {
  return runMutation(user.id, 'sendMessage', { negotiationId, body });
}
