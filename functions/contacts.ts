import { DomainError } from '@ruisetu/domain/errors';
import type { Contact, Profile } from '@ruisetu/domain/profile';
import type { Brokerage } from '@ruisetu/domain/schemas/fields';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { collections, readOptional } from './database';
import type { BrokerClient } from './documents';

/** `scopeId` is the id of the lot or the negotiation in which the broker named the client. */
export function getBrokerClient(scopeId: string, userId: string): DocumentReference<BrokerClient> {
  return collections.brokerClients.doc(`${scopeId}_${userId}`);
}

/** Reads a user's identity, with the client of the first of `scopeIds` that has one. */
export async function readContact(
  transaction: Transaction,
  userId: string,
  scopeIds: string[],
): Promise<Contact | null> {
  const [identity, ...clients] = await Promise.all([
    readOptional(transaction, collections.identities.doc(userId)),
    ...scopeIds.map((scopeId) => readOptional(transaction, getBrokerClient(scopeId, userId))),
  ]);
  const clientName = clients.find((client) => client !== null)?.clientName ?? null;
  return identity && { ...identity, clientName };
}

/** Reads what must be masked in the caller's text, including a client newly named in `brokerage`. */
export async function readSender(
  transaction: Transaction,
  caller: Profile,
  scopeIds: string[],
  brokerage: Brokerage | null = null,
): Promise<Contact> {
  if (brokerage && caller.firmType !== 'broker') throw new DomainError('brokersOnly');
  const contact = await readContact(transaction, caller.id, scopeIds);
  if (!contact) throw new DomainError('userNotFound');

  const clientName = brokerage?.clientName || contact.clientName;
  if (brokerage && clientName === null) throw new DomainError('clientRequired');
  return { ...contact, clientName };
}

/** Stores the client named in `brokerage`, if any. */
export function writeBrokerClient(
  transaction: Transaction,
  userId: string,
  scopeId: string,
  brokerage: Brokerage | null,
): void {
  const clientName = brokerage?.clientName;
  if (clientName) transaction.set(getBrokerClient(scopeId, userId), { userId, clientName });
}
