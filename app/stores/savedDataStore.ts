import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CallableInput } from '@ruisetu/domain/contract';
import type { LotFormValues } from '@ruisetu/domain/forms/lotForm';
import type { Lot } from '@ruisetu/domain/lot';
import type { Notification } from '@ruisetu/domain/notification';
import type { Profile } from '@ruisetu/domain/profile';
import { create } from 'zustand';

import { logFailure } from '../services/logFailure';
import type { SampleChange } from '../services/media/localSample';
import { decodeRecord, encodeRecord, type SavedRecord } from './savedRecord';
import { useSessionStore } from './sessionStore';

export type OutgoingMessage = CallableInput<'sendMessage'>;

/** An unfinished lot form. */
export interface SavedLotForm {
  lotId: string;
  /** The lot's revision when the form was opened; null for a form that New lot resumes. */
  baseRevision: number | null;
  stepIndex: number;
  values: LotFormValues;
  sampleChange: SampleChange;
}

export interface SavedLists {
  board: Lot[];
  ownLots: Lot[];
  notifications: Notification[];
}

interface SavedData extends SavedLists {
  profile: Profile;
  lotForms: SavedLotForm[];
  outbox: OutgoingMessage[];
}
type SavedName = keyof SavedData;

const SAVED_NAMES: SavedName[] = [
  'profile',
  'board',
  'ownLots',
  'notifications',
  'lotForms',
  'outbox',
];

/** The signed-in account's data on this device, mirrored to AsyncStorage. */
export const useSavedDataStore = create<Partial<SavedData>>(() => ({}));

function getStorageKey(name: SavedName): string {
  return `ruisetu.account.${name}`;
}

async function readRecord(name: SavedName): Promise<SavedRecord | null> {
  try {
    const text = await AsyncStorage.getItem(getStorageKey(name));
    return text === null ? null : decodeRecord(text);
  } catch (error) {
    logFailure(`Reading saved ${name}`)(error);
    return null;
  }
}

/** Loads the intact records that belong to the saved profile's account. */
export async function loadSavedData(): Promise<Partial<SavedData>> {
  const records = await Promise.all(
    SAVED_NAMES.map(async (name) => ({ name, ...(await readRecord(name)) })),
  );
  const ownerId = records.find(({ name }) => name === 'profile')?.userId;
  const ownRecords = records.filter(({ userId }) => userId !== undefined && userId === ownerId);
  useSavedDataStore.setState(
    Object.fromEntries(ownRecords.map(({ name, value }) => [name, value])),
    true,
  );
  return useSavedDataStore.getState();
}

/** Does nothing once signed out, so that a late listener cannot write after the wipe. */
export function saveData<Name extends SavedName>(name: Name, value: SavedData[Name]): void {
  const { userId } = useSessionStore.getState();
  if (userId === null) return;
  useSavedDataStore.setState({ [name]: value });
  AsyncStorage.setItem(getStorageKey(name), encodeRecord({ userId, value })).catch(
    logFailure(`Saving ${name}`),
  );
}

export async function clearSavedData(): Promise<void> {
  useSavedDataStore.setState({}, true);
  await AsyncStorage.multiRemove(SAVED_NAMES.map(getStorageKey));
}
