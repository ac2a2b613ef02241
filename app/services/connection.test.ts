import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';

import { connectFirebase } from './connection';

test('Auth restores its user from AsyncStorage', async () => {
  const { auth } = connectFirebase({ apiKey: 'key', projectId: 'project' });
  await auth.authStateReady();
  await deleteApp(auth.app);
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});
