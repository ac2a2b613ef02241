import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getPorts } from '../addresses';

// The emulators and stand-ins run on the machine that served this bundle.
const bundleUrl = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);

export const HOST = bundleUrl.hostname;
export const PORTS = getPorts(Number(bundleUrl.port));
export const STAND_IN_URL = `http://${HOST}:${PORTS.standIns}`;
