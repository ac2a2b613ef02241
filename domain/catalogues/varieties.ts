import { type CatalogueEntry, createCatalogue } from './catalogue';

// Aliases and Devanagari spellings are model-labelled.
// prettier-ignore
const ENTRIES: CatalogueEntry[] = [
  { id: 'shankar-6', en: 'Shankar-6', mr: 'शंकर-6', hi: 'शंकर-6', aliases: ['Sankar-6', 'Shanker-6', 'S-6', 'संकर-6', 'एस-6'] },
  { id: 'mech-1', en: 'MECH-1', mr: 'मेक-1', hi: 'मेक-1', aliases: ['Mech'] },
  { id: 'h-4', en: 'H-4', mr: 'एच-4', hi: 'एच-4', aliases: ['H.Y.4', 'Shanker-4', 'Shankar-4'] },
  { id: 'bunny-brahma', en: 'Bunny / Brahma', mr: 'बनी / ब्रह्मा', hi: 'बनी / ब्रह्मा', aliases: ['Bunny', 'Brahma', 'Bramha', 'BB', 'बनी', 'ब्रह्मा'] },
  { id: 'mcu-5', en: 'MCU-5', mr: 'एमसीयू-5', hi: 'एमसीयू-5' },
  { id: 'dch-32', en: 'DCH-32', mr: 'डीसीएच-32', hi: 'डीसीएच-32', aliases: ['DCH'] },
  { id: 'j-34', en: 'J-34', mr: 'जे-34', hi: 'जे-34', aliases: ['J34 RG', 'J34 SG', 'Narma', 'American', 'नरमा'] },
  { id: 'v-797', en: 'V-797', mr: 'व्ही-797', hi: 'वी-797', aliases: ['Kalyan', 'Wagad'] },
  { id: 'lra-5166', en: 'LRA-5166', mr: 'एलआरए-5166', hi: 'एलआरए-5166', aliases: ['LRA', 'एलआरए'] },
  { id: 'nhh-44', en: 'NHH-44', mr: 'नांदेड-44', hi: 'नांदेड-44', aliases: ['N-44', 'Nanded-44'] },
  { id: 'bengal-deshi', en: 'Bengal Deshi', mr: 'बंगाल देशी', hi: 'बंगाल देसी', aliases: ['Desi', 'Deshi', 'Bengal Desi', 'देशी', 'देसी'] },
  { id: 'jayadhar', en: 'Jayadhar', mr: 'जयधर', hi: 'जयधर' },
  { id: 'y-1', en: 'Y-1', mr: 'वाय-1', hi: 'वाय-1' },
  { id: 'suvin', en: 'Suvin', mr: 'सुविन', hi: 'सुविन' },
  { id: 'rch-2', en: 'RCH-2', mr: 'आरसीएच-2', hi: 'आरसीएच-2' },
  { id: 'varalaxmi', en: 'Varalaxmi', mr: 'वरलक्ष्मी', hi: 'वरलक्ष्मी', aliases: ['Varalakshmi'] },
  { id: 'local', en: 'Local', mr: 'लोकल', hi: 'लोकल' },
];

// Market reports append a grade and a staple length, as in "Shanker 6 (B) 30mm FIne".
const QUALIFIER_PATTERN = /\([a-z]\)|\b\d{2}(?:\.\d)?\s*mm\b|\b(?:fine|cotton|kapas)\b/gi;

export const VARIETIES = createCatalogue(ENTRIES, QUALIFIER_PATTERN);

/** Extra long staple and desi varieties, to which the upland micronaire bands do not apply. */
export const NON_UPLAND_VARIETY_IDS: readonly string[] = [
  'dch-32',
  'suvin',
  'varalaxmi',
  'bengal-deshi',
  'v-797',
  'jayadhar',
  'y-1',
];

export function findVariety(text: string): string | null {
  return VARIETIES.findEntry(text)?.id ?? null;
}
