import type { Lot } from '@ruisetu/domain/lot';
import { type BoardFilters, listLotConditions, type SavedMatch } from '@ruisetu/domain/matching';
import type { Negotiation, TimelineEntry } from '@ruisetu/domain/negotiation';
import type { MarketUpdate, Notification } from '@ruisetu/domain/notification';
import type { Side } from '@ruisetu/domain/offer';
import type { Profile } from '@ruisetu/domain/profile';
import type { RejectedSample } from '@ruisetu/domain/sample';

// Every query of the app, as plain data. Tests check each against the rules and the indexes.

export const PAGE_SIZE = 30;
/** A tab badge shows "99+" from this count. */
export const MAX_BADGE_COUNT = 100;

type Filter = [field: string, operator: '==' | '<=' | '>=' | 'array-contains', value: unknown];

export interface QuerySpec<Item> {
  path: string;
  filters: Filter[];
  order?: [field: string, direction: 'asc' | 'desc'];
  /** The size of the first page. Without it, the query reads every match. */
  pageSize?: number;
  /** Never set. It carries the item type to the caller. */
  itemType?: Item;
}

/** The collections whose documents the app reads by id. */
export interface DocumentTypes {
  profiles: Profile;
  lots: Lot;
  rejectedSamples: RejectedSample;
  negotiations: Negotiation;
  marketUpdates: MarketUpdate;
}

/** Leaves moisture to the caller, because a second range would need an index per combination. */
export function queryBoard(filters: BoardFilters): QuerySpec<Lot> {
  const conditions = listLotConditions(filters).filter(([field]) => field !== 'moisturePct');
  const hasPriceRange = conditions.some(([field]) => field === 'pricePerKg');
  return {
    path: 'lots',
    filters: [['status', '==', 'open'], ...conditions],
    order: hasPriceRange ? ['pricePerKg', 'asc'] : ['openedAt', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function queryOwnLots(userId: string): QuerySpec<Lot> {
  return {
    path: 'lots',
    filters: [['sellerId', '==', userId]],
    order: ['updatedAt', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function querySampleQueue(): QuerySpec<Lot> {
  return {
    path: 'lots',
    filters: [
      ['status', '==', 'open'],
      ['sampleStatus', '==', 'unverified'],
    ],
    order: ['sampleSubmittedAt', 'asc'],
    pageSize: MAX_BADGE_COUNT,
  };
}

export function queryActiveNegotiations(userId: string): QuerySpec<Negotiation> {
  return {
    path: 'negotiations',
    filters: [
      ['partyIds', 'array-contains', userId],
      ['status', '==', 'active'],
    ],
    order: ['updatedAt', 'desc'],
  };
}

export function queryNegotiationsBySide(userId: string, side: Side): QuerySpec<Negotiation> {
  return {
    path: 'negotiations',
    filters: [[`${side}Id`, '==', userId]],
    order: ['updatedAt', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function queryDeals(userId: string): QuerySpec<Negotiation> {
  return {
    path: 'negotiations',
    filters: [
      ['partyIds', 'array-contains', userId],
      ['status', '==', 'agreed'],
    ],
    order: ['updatedAt', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function queryTimeline(negotiationId: string): QuerySpec<TimelineEntry> {
  return {
    path: `negotiations/${negotiationId}/timeline`,
    filters: [],
    order: ['sequence', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function queryNotifications(userId: string): QuerySpec<Notification> {
  return {
    path: 'notifications',
    filters: [['userId', '==', userId]],
    order: ['createdAt', 'desc'],
    pageSize: PAGE_SIZE,
  };
}

export function queryUnreadNotifications(userId: string): QuerySpec<Notification> {
  return {
    path: 'notifications',
    filters: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    pageSize: MAX_BADGE_COUNT,
  };
}

export function querySavedMatches(userId: string): QuerySpec<SavedMatch> {
  return { path: 'savedMatches', filters: [['userId', '==', userId]] };
}
