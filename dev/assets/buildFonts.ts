import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import ioniconsGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

// Regenerates app/assets/fonts: each font cut down to the characters that the app can show.

const OUTPUT_DIRECTORY = 'app/assets/fonts';

// prettier-ignore
const ICON_NAMES: (keyof typeof ioniconsGlyphs)[] = [
  'add', 'alert-circle-outline', 'arrow-back', 'arrow-down', 'arrow-up', 'bookmark-outline',
  'calendar-outline', 'call', 'checkbox', 'checkmark', 'checkmark-circle', 'chevron-down',
  'chevron-forward', 'chevron-up', 'close', 'cloud-offline-outline', 'document-text-outline',
  'expand', 'eye-off-outline', 'grid', 'grid-outline', 'images-outline',
  'information-circle-outline', 'language-outline', 'lock-closed-outline', 'megaphone-outline',
  'notifications', 'notifications-outline', 'options-outline', 'pause', 'people-outline',
  'person-circle-outline', 'play', 'pricetag-outline', 'refresh', 'remove', 'search-outline',
  'send', 'share-social-outline', 'shield-checkmark', 'shield-checkmark-outline',
  'square-outline', 'sunny-outline', 'swap-horizontal', 'swap-horizontal-outline', 'time-outline',
  'videocam-off-outline', 'videocam-outline', 'volume-high', 'volume-mute',
];

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

const LATIN = `${listCharacters(0x20, 0x7e)}\u00a0₹×·≈–—‘’“”…•°`;
const DEVANAGARI = `${listCharacters(0x900, 0x97f)}\u200c\u200d\u25cc`;
const CHARACTERS_BY_TYPEFACE = { Inter: LATIN, Poppins: LATIN + DEVANAGARI };
/** Kerning, marks and Devanagari shaping. Stylistic alternates would double the size of Inter. */
const FEATURES =
  'kern mark mkmk ccmp locl nukt akhn rphf rkrf blwf half vatu cjct pres abvs blws psts haln abvm blwm dist';
const SUBSET_OPTIONS = { targetFormat: 'sfnt', keepFeatures: FEATURES.split(' ') } as const;
const WEIGHTS = { Regular: 400, SemiBold: 600 };

async function writeSubset(source: string, fileName: string, characters: string): Promise<void> {
  const font = await readFile(require.resolve(source));
  await writeFile(
    join(OUTPUT_DIRECTORY, fileName),
    await subsetFont(font, characters, SUBSET_OPTIONS),
  );
}

async function buildFonts(): Promise<void> {
  for (const [typeface, characters] of Object.entries(CHARACTERS_BY_TYPEFACE)) {
    const packageName = `@expo-google-fonts/${typeface.toLowerCase()}`;
    await copyFile(
      require.resolve(`${packageName}/LICENSE_FONT`),
      join(OUTPUT_DIRECTORY, `${typeface}-LICENSE.txt`),
    );
    for (const [name, weight] of Object.entries(WEIGHTS)) {
      const source = `${packageName}/${weight}${name}/${typeface}_${weight}${name}.ttf`;
      await writeSubset(source, `${typeface}-${name}.ttf`, characters);
    }
  }

  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, ioniconsGlyphs[name]]));
  await writeFile(join(OUTPUT_DIRECTORY, 'Ionicons.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
  await writeSubset(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
    'Ionicons.ttf',
    String.fromCodePoint(...Object.values(glyphs)),
  );
}

void buildFonts();
