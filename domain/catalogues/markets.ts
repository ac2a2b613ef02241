import { type CatalogueEntry, createCatalogue } from './catalogue';

interface MarketEntry extends CatalogueEntry {
  /** An id in `STATES`. */
  state: string;
}

// The choice of markets, the aliases and the Devanagari spellings are model-labelled.
// prettier-ignore
const ENTRIES: MarketEntry[] = [
  { id: 'akola', state: 'maharashtra', en: 'Akola', mr: 'अकोला', hi: 'अकोला' },
  { id: 'akot', state: 'maharashtra', en: 'Akot', mr: 'अकोट', hi: 'अकोट' },
  { id: 'amravati', state: 'maharashtra', en: 'Amravati', mr: 'अमरावती', hi: 'अमरावती', aliases: ['Amrawati'] },
  { id: 'daryapur', state: 'maharashtra', en: 'Daryapur', mr: 'दर्यापूर', hi: 'दर्यापुर' },
  { id: 'yavatmal', state: 'maharashtra', en: 'Yavatmal', mr: 'यवतमाळ', hi: 'यवतमाल', aliases: ['Yeotmal'] },
  { id: 'wani', state: 'maharashtra', en: 'Wani', mr: 'वणी', hi: 'वणी', aliases: ['Vani'] },
  { id: 'ralegaon', state: 'maharashtra', en: 'Ralegaon', mr: 'राळेगाव', hi: 'रालेगांव' },
  { id: 'hinganghat', state: 'maharashtra', en: 'Hinganghat', mr: 'हिंगणघाट', hi: 'हिंगनघाट' },
  { id: 'wardha', state: 'maharashtra', en: 'Wardha', mr: 'वर्धा', hi: 'वर्धा' },
  { id: 'warora', state: 'maharashtra', en: 'Warora', mr: 'वरोरा', hi: 'वरोरा', aliases: ['Varora'] },
  { id: 'nagpur', state: 'maharashtra', en: 'Nagpur', mr: 'नागपूर', hi: 'नागपुर' },
  { id: 'saoner', state: 'maharashtra', en: 'Saoner', mr: 'सावनेर', hi: 'सावनेर', aliases: ['Savner'] },
  { id: 'umred', state: 'maharashtra', en: 'Umred', mr: 'उमरेड', hi: 'उमरेड', aliases: ['Umared'] },
  { id: 'khamgaon', state: 'maharashtra', en: 'Khamgaon', mr: 'खामगाव', hi: 'खामगांव' },
  { id: 'malkapur', state: 'maharashtra', en: 'Malkapur', mr: 'मलकापूर', hi: 'मलकापुर' },
  { id: 'jalgaon', state: 'maharashtra', en: 'Jalgaon', mr: 'जळगाव', hi: 'जलगांव' },
  { id: 'dhule', state: 'maharashtra', en: 'Dhule', mr: 'धुळे', hi: 'धुले', aliases: ['Dhulia'] },
  { id: 'chhatrapati-sambhajinagar', state: 'maharashtra', en: 'Chhatrapati Sambhajinagar', mr: 'छत्रपती संभाजीनगर', hi: 'छत्रपति संभाजीनगर', aliases: ['Aurangabad', 'Sambhajinagar', 'औरंगाबाद'] },
  { id: 'jalna', state: 'maharashtra', en: 'Jalna', mr: 'जालना', hi: 'जालना' },
  { id: 'parbhani', state: 'maharashtra', en: 'Parbhani', mr: 'परभणी', hi: 'परभणी' },
  { id: 'manwat', state: 'maharashtra', en: 'Manwat', mr: 'मानवत', hi: 'मानवत' },
  { id: 'beed', state: 'maharashtra', en: 'Beed', mr: 'बीड', hi: 'बीड़', aliases: ['Bid'] },
  { id: 'rajkot', state: 'gujarat', en: 'Rajkot', mr: 'राजकोट', hi: 'राजकोट' },
  { id: 'kadi', state: 'gujarat', en: 'Kadi', mr: 'कडी', hi: 'कड़ी' },
  { id: 'gondal', state: 'gujarat', en: 'Gondal', mr: 'गोंडल', hi: 'गोंडल' },
  { id: 'amreli', state: 'gujarat', en: 'Amreli', mr: 'अमरेली', hi: 'अमरेली' },
  { id: 'botad', state: 'gujarat', en: 'Botad', mr: 'बोटाद', hi: 'बोटाद' },
  { id: 'morbi', state: 'gujarat', en: 'Morbi', mr: 'मोरबी', hi: 'मोरबी', aliases: ['Morvi'] },
  { id: 'halvad', state: 'gujarat', en: 'Halvad', mr: 'हळवद', hi: 'हलवद' },
  { id: 'manavadar', state: 'gujarat', en: 'Manavadar', mr: 'माणावदर', hi: 'माणावदर', aliases: ['Manavdar'] },
  { id: 'bodeli', state: 'gujarat', en: 'Bodeli', mr: 'बोडेली', hi: 'बोडेली', aliases: ['Bodeliu'] },
  { id: 'adilabad', state: 'telangana', en: 'Adilabad', mr: 'आदिलाबाद', hi: 'आदिलाबाद' },
  { id: 'warangal', state: 'telangana', en: 'Warangal', mr: 'वारंगल', hi: 'वारंगल' },
  { id: 'khammam', state: 'telangana', en: 'Khammam', mr: 'खम्मम', hi: 'खम्मम' },
  { id: 'bhainsa', state: 'telangana', en: 'Bhainsa', mr: 'भैंसा', hi: 'भैंसा' },
  { id: 'jammikunta', state: 'telangana', en: 'Jammikunta', mr: 'जम्मीकुंटा', hi: 'जम्मीकुंटा' },
  { id: 'guntur', state: 'andhra-pradesh', en: 'Guntur', mr: 'गुंटूर', hi: 'गुंटूर' },
  { id: 'adoni', state: 'andhra-pradesh', en: 'Adoni', mr: 'आदोनी', hi: 'आदोनी' },
  { id: 'khargone', state: 'madhya-pradesh', en: 'Khargone', mr: 'खरगोन', hi: 'खरगोन' },
  { id: 'khandwa', state: 'madhya-pradesh', en: 'Khandwa', mr: 'खंडवा', hi: 'खंडवा' },
  { id: 'sendhwa', state: 'madhya-pradesh', en: 'Sendhwa', mr: 'सेंधवा', hi: 'सेंधवा' },
  { id: 'sausar', state: 'madhya-pradesh', en: 'Sausar', mr: 'सौंसर', hi: 'सौंसर' },
  { id: 'raichur', state: 'karnataka', en: 'Raichur', mr: 'रायचूर', hi: 'रायचूर' },
  { id: 'hubballi', state: 'karnataka', en: 'Hubballi', mr: 'हुबळी', hi: 'हुबली', aliases: ['Hubli'] },
  { id: 'ballari', state: 'karnataka', en: 'Ballari', mr: 'बळ्ळारी', hi: 'बल्लारी', aliases: ['Bellary'] },
  { id: 'bathinda', state: 'punjab', en: 'Bathinda', mr: 'भटिंडा', hi: 'बठिंडा', aliases: ['Bhatinda'] },
  { id: 'abohar', state: 'punjab', en: 'Abohar', mr: 'अबोहर', hi: 'अबोहर' },
  { id: 'sirsa', state: 'haryana', en: 'Sirsa', mr: 'सिरसा', hi: 'सिरसा' },
  { id: 'adampur', state: 'haryana', en: 'Adampur', mr: 'आदमपूर', hi: 'आदमपुर' },
  { id: 'sri-ganganagar', state: 'rajasthan', en: 'Sri Ganganagar', mr: 'श्रीगंगानगर', hi: 'श्रीगंगानगर', aliases: ['Ganganagar'] },
  { id: 'hanumangarh', state: 'rajasthan', en: 'Hanumangarh', mr: 'हनुमानगड', hi: 'हनुमानगढ़' },
  { id: 'coimbatore', state: 'tamil-nadu', en: 'Coimbatore', mr: 'कोईम्बतूर', hi: 'कोयंबटूर', aliases: ['Kovai'] },
  { id: 'tiruppur', state: 'tamil-nadu', en: 'Tiruppur', mr: 'तिरुपूर', hi: 'तिरुपुर', aliases: ['Tirupur'] },
];

const QUALIFIER_PATTERN = /\b(?:apmc|mandi|market|yard)\b|मंडी|बाजार समिती/gi;

export const MARKETS = createCatalogue(ENTRIES, QUALIFIER_PATTERN);

export function findMarket(text: string): string | null {
  return MARKETS.findEntry(text)?.id ?? null;
}
