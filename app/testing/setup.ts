import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { Directory, Paths } from './fakeFileSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

// A first render transforms modules, which can take longer than the default second.
configure({ asyncUtilTimeout: 30_000 });

afterAll(() => new Directory(Paths.document).delete());
