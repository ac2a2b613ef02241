import { App } from '@ruisetu/app/App';
import { connectFirebase, type FirebaseConnection } from '@ruisetu/app/services/connection';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { API_KEY, PROJECT_ID } from '../addresses';
import { DemoPanel } from './DemoPanel';
import { HOST, PORTS, STAND_IN_URL } from './serverAddress';
import { createDocumentMediaStore } from './standIns/documentMediaStore';
import { createLocalPushGateway } from './standIns/localPushGateway';
import { createSharedMediaStore } from './standIns/sharedMediaStore';

function connectEmulators(): FirebaseConnection {
  const firebase = connectFirebase({ projectId: PROJECT_ID, apiKey: API_KEY });
  connectAuthEmulator(firebase.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, PORTS.functions);
  return firebase;
}

const usesDeviceMedia = process.env.EXPO_PUBLIC_MEDIA_STORE === 'device';
const mediaStore = usesDeviceMedia
  ? createDocumentMediaStore()
  : createSharedMediaStore(`${STAND_IN_URL}/media`);
const pushGateway = createLocalPushGateway();

function DevApp(): ReactElement {
  return (
    <View style={styles.root}>
      <App connect={connectEmulators} mediaStore={mediaStore} pushGateway={pushGateway} />
      <DemoPanel />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
