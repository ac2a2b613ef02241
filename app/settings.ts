interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Missing setting: ${name}. See app/.env.example.`);
  return value;
}

/** Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_*`. */
export function readFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
