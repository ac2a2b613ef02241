import { readFirebaseSettings } from './settings';

test('a missing setting is named', () => {
  expect(readFirebaseSettings).toThrow('Missing setting: EXPO_PUBLIC_FIREBASE_API_KEY');
});
