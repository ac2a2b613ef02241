import AsyncStorage from '@react-native-async-storage/async-storage';

import version1 from '../testing/savedDataVersion1.json';
import { clearSavedData, loadSavedData, saveData } from './savedDataStore';
import { encodeRecord } from './savedRecord';

const BOARD_KEY = 'ruisetu.account.board';

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.multiSet(Object.entries(version1));
});

test('data in format version 1 opens whole', async () => {
  expect(await loadSavedData()).toMatchObject({
    profile: { tradingId: 'TR-22222' },
    board: [{ code: 'L-7K4Q' }],
    ownLots: [{ status: 'draft' }],
    notifications: [{ key: 'accountApproved' }],
    lotForms: [{ values: { quantity: '47.8' } }],
    outbox: [{ body: 'भाव पक्का' }],
  });
});

test.each([
  ['is cut short', version1[BOARD_KEY].slice(0, 80)],
  ['has an altered figure', version1[BOARD_KEY].replace('7450000', '7450001')],
  ['is not a record', 'null'],
  ['has an unknown version', version1[BOARD_KEY].replace('"version":1', '"version":99')],
  ['belongs to another account', encodeRecord({ userId: 'other', value: [] })],
])('a board that %s is dropped, and the rest is kept', async (_description, text) => {
  await AsyncStorage.setItem(BOARD_KEY, text);
  expect(Object.keys(await loadSavedData())).toEqual([
    'profile',
    'ownLots',
    'notifications',
    'lotForms',
    'outbox',
  ]);
});

test('a save after signing out writes nothing', async () => {
  await clearSavedData();
  saveData('board', []);
  expect(await AsyncStorage.getAllKeys()).toEqual(['ruisetu.language']);
});
