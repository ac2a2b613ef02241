import { doesLotFit, listLotScopes, type SavedMatch } from '@ruisetu/domain/matching';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { collections } from '../database';
import type { FanOutJob } from '../documents';
import type { Recipient } from './writeNotifications';

export const PAGE_SIZE = 400;

export interface RecipientPage {
  recipients: Recipient[];
  /** Null after the last page. */
  nextCursor: string | null;
}

async function readPage<Document>(
  query: Query<Document>,
  cursor: string | null,
): Promise<Document[]> {
  const orderedQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const snapshot = await (cursor === null ? orderedQuery : orderedQuery.startAfter(cursor)).get();
  return snapshot.docs.map((document) => document.data());
}

async function readApprovedUsers({ cursor }: FanOutJob): Promise<RecipientPage> {
  const profiles = await readPage(collections.profiles.where('status', '==', 'approved'), cursor);
  return {
    recipients: profiles.map(({ id, whatsappOptIn }) => ({
      userId: id,
      allowsWhatsApp: whatsappOptIn,
    })),
    nextCursor: profiles[PAGE_SIZE - 1]?.id ?? null,
  };
}

function groupByUser(matches: SavedMatch[]): Recipient[] {
  const whatsAppByUser = new Map<string, boolean>();
  for (const { userId, whatsapp } of matches) {
    whatsAppByUser.set(userId, whatsAppByUser.get(userId) === true || whatsapp);
  }
  return [...whatsAppByUser].map(([userId, allowsWhatsApp]) => ({ userId, allowsWhatsApp }));
}

async function readMatchingUsers({ targetId, cursor }: FanOutJob): Promise<RecipientPage> {
  const lot = (await collections.lots.doc(targetId).get()).data();
  if (lot?.status !== 'open') return { recipients: [], nextCursor: null };

  // A match's id starts with its user's id, so each user's matches are adjacent. The last user of
  // a full page may continue on the next page, and is deferred to it to be notified only once.
  const page = await readPage(
    collections.savedMatches.where('scope', 'in', listLotScopes(lot)),
    cursor,
  );
  const deferredUserId = page[PAGE_SIZE - 1]?.userId;
  const matches = page.filter(({ userId }) => userId !== deferredUserId);
  return {
    recipients: groupByUser(
      matches.filter((match) => match.userId !== lot.sellerId && doesLotFit(lot, match)),
    ),
    nextCursor: deferredUserId === undefined ? null : (matches.at(-1)?.id ?? null),
  };
}

export const RECIPIENT_READERS: Record<
  FanOutJob['kind'],
  (job: FanOutJob) => Promise<RecipientPage>
> = {
  lotMatch: readMatchingUsers,
  marketUpdate: readApprovedUsers,
};
