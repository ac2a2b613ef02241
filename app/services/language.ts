import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, LANGUAGES } from '@ruisetu/domain/language';
import { createTranslator } from '@ruisetu/domain/text/translator';

import { useSessionStore } from '../stores/sessionStore';
import { logFailure } from './logFailure';
import { updatePreferences } from './writes';

const STORAGE_KEY = 'ruisetu.language';

export const translator = createTranslator();

async function applyLanguage(language: Language): Promise<void> {
  await translator.changeLanguage(language);
  useSessionStore.setState({ language });
}

export async function restoreLanguage(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  const language = LANGUAGES.find((candidate) => candidate === storedValue);
  if (language) await applyLanguage(language);
}

/** Copies the device's language to the profile, which sets the language of WhatsApp alerts. */
export function syncProfileLanguage(): void {
  const { profile, language } = useSessionStore.getState();
  if (profile && language && profile.language !== language) {
    updatePreferences(profile.id, { language }).catch(logFailure('Updating the profile language'));
  }
}

export async function chooseLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  syncProfileLanguage();
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
