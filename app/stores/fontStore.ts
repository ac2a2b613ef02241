import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { FONT_ASSETS } from '../theme';

export const useAreFontsLoaded = create<boolean>(() => false);

/** Text uses the system font until this resolves, so no screen waits for a font. */
export async function loadFonts(): Promise<void> {
  await loadAsync(FONT_ASSETS);
  useAreFontsLoaded.setState(true);
}
