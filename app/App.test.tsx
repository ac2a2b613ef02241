import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import version1 from './testing/savedDataVersion1.json';

// Auth never answers, as on a network that is up but carries nothing.
jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {} }));
// Jest cannot run a dynamic import.
jest.mock('./navigation/DeferredScreen', () => ({
  DeferredScreen: () => null,
  loadDeferredScreens: async () => {},
}));

test('the phone opens the saved board and alerts before Firebase answers', async () => {
  await AsyncStorage.multiSet(Object.entries(version1));
  render(<App connect={() => ({})} />);

  expect(await screen.findByText('₹74,500')).toBeOnTheScreen();
  await userEvent.press(screen.getByLabelText('Alerts'));
  expect(await screen.findByText('Account approved')).toBeOnTheScreen();
});
