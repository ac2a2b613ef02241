import { DomainError, type ErrorCode } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import type { SavedMatch } from '@ruisetu/domain/matching';
import type { Negotiation, TimelineEntry } from '@ruisetu/domain/negotiation';
import type { MarketUpdate, Notification } from '@ruisetu/domain/notification';
import type { Identity, Profile } from '@ruisetu/domain/profile';
import type { RejectedSample } from '@ruisetu/domain/sample';
import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type {
  AdminLogEntry,
  BrokerClient,
  Job,
  RequestReceipt,
  SendLogEntry,
  SignInCode,
  UniqueKey,
} from './documents';

export const database = getFirestore(initializeApp());

function getCollection<Document>(path: string): CollectionReference<Document> {
  return database.collection(path) as CollectionReference<Document>;
}

export const collections = {
  profiles: getCollection<Profile>('profiles'),
  lots: getCollection<Lot>('lots'),
  rejectedSamples: getCollection<RejectedSample>('rejectedSamples'),
  negotiations: getCollection<Negotiation>('negotiations'),
  savedMatches: getCollection<SavedMatch>('savedMatches'),
  notifications: getCollection<Notification>('notifications'),
  marketUpdates: getCollection<MarketUpdate>('marketUpdates'),

  // No client can read or write the rest.
  identities: getCollection<Identity>('identities'),
  brokerClients: getCollection<BrokerClient>('brokerClients'),
  phoneIndex: getCollection<{ userId: string }>('phoneIndex'),
  signInCodes: getCollection<SignInCode>('signInCodes'),
  signInQuotas: getCollection<{ sendCount: number }>('signInQuotas'),
  messageRates: getCollection<{ sentAt: number[] }>('messageRates'),
  uniqueKeys: getCollection<UniqueKey>('uniqueKeys'),
  requestReceipts: getCollection<RequestReceipt>('requestReceipts'),
  jobs: getCollection<Job>('jobs'),
  sendLog: getCollection<SendLogEntry>('sendLog'),
  adminLog: getCollection<AdminLogEntry>('adminLog'),
};

export function getTimeline(negotiationId: string): CollectionReference<TimelineEntry> {
  return getCollection(`negotiations/${negotiationId}/timeline`);
}

export async function readOptional<Document>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
): Promise<Document | null> {
  return (await transaction.get(reference)).data() ?? null;
}

/** Refuses with `missingCode` when the document does not exist. */
export async function readRequired<Document>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
  missingCode: ErrorCode,
): Promise<Document> {
  const document = await readOptional(transaction, reference);
  if (document === null) throw new DomainError(missingCode);
  return document;
}

export async function readAll<Document>(
  transaction: Transaction,
  query: Query<Document>,
): Promise<Document[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

// Many buyers can accept on one lot at once, and each round of lock contention has one winner.
const MAX_TRANSACTION_ATTEMPTS = 25;

/**
 * Runs `operation` in a transaction. A thrown `DomainError` rolls its writes back. A returned
 * one is thrown after the writes commit.
 */
export async function runTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result | DomainError>,
): Promise<Result> {
  const result = await database.runTransaction(operation, {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
  if (result instanceof DomainError) throw result;
  return result;
}
