import { type CatalogueEntry, createCatalogue } from './catalogue';

// States and union territories, the cotton states first. Devanagari spellings are model-labelled.
// prettier-ignore
const ENTRIES: CatalogueEntry[] = [
  { id: 'maharashtra', en: 'Maharashtra', mr: 'महाराष्ट्र', hi: 'महाराष्ट्र' },
  { id: 'gujarat', en: 'Gujarat', mr: 'गुजरात', hi: 'गुजरात' },
  { id: 'telangana', en: 'Telangana', mr: 'तेलंगणा', hi: 'तेलंगाना' },
  { id: 'andhra-pradesh', en: 'Andhra Pradesh', mr: 'आंध्र प्रदेश', hi: 'आंध्र प्रदेश' },
  { id: 'madhya-pradesh', en: 'Madhya Pradesh', mr: 'मध्य प्रदेश', hi: 'मध्य प्रदेश' },
  { id: 'karnataka', en: 'Karnataka', mr: 'कर्नाटक', hi: 'कर्नाटक' },
  { id: 'punjab', en: 'Punjab', mr: 'पंजाब', hi: 'पंजाब' },
  { id: 'haryana', en: 'Haryana', mr: 'हरियाणा', hi: 'हरियाणा' },
  { id: 'rajasthan', en: 'Rajasthan', mr: 'राजस्थान', hi: 'राजस्थान' },
  { id: 'tamil-nadu', en: 'Tamil Nadu', mr: 'तमिळनाडू', hi: 'तमिलनाडु' },
  { id: 'andaman-and-nicobar-islands', en: 'Andaman and Nicobar Islands', mr: 'अंदमान आणि निकोबार बेटे', hi: 'अंडमान और निकोबार द्वीपसमूह' },
  { id: 'arunachal-pradesh', en: 'Arunachal Pradesh', mr: 'अरुणाचल प्रदेश', hi: 'अरुणाचल प्रदेश' },
  { id: 'assam', en: 'Assam', mr: 'आसाम', hi: 'असम' },
  { id: 'bihar', en: 'Bihar', mr: 'बिहार', hi: 'बिहार' },
  { id: 'chandigarh', en: 'Chandigarh', mr: 'चंदीगड', hi: 'चंडीगढ़' },
  { id: 'chhattisgarh', en: 'Chhattisgarh', mr: 'छत्तीसगड', hi: 'छत्तीसगढ़' },
  { id: 'dadra-and-nagar-haveli-and-daman-and-diu', en: 'Dadra and Nagar Haveli and Daman and Diu', mr: 'दादरा व नगर हवेली आणि दमण व दीव', hi: 'दादरा और नगर हवेली और दमन और दीव' },
  { id: 'delhi', en: 'Delhi', mr: 'दिल्ली', hi: 'दिल्ली' },
  { id: 'goa', en: 'Goa', mr: 'गोवा', hi: 'गोवा' },
  { id: 'himachal-pradesh', en: 'Himachal Pradesh', mr: 'हिमाचल प्रदेश', hi: 'हिमाचल प्रदेश' },
  { id: 'jammu-and-kashmir', en: 'Jammu and Kashmir', mr: 'जम्मू आणि काश्मीर', hi: 'जम्मू और कश्मीर' },
  { id: 'jharkhand', en: 'Jharkhand', mr: 'झारखंड', hi: 'झारखंड' },
  { id: 'kerala', en: 'Kerala', mr: 'केरळ', hi: 'केरल' },
  { id: 'ladakh', en: 'Ladakh', mr: 'लडाख', hi: 'लद्दाख' },
  { id: 'lakshadweep', en: 'Lakshadweep', mr: 'लक्षद्वीप', hi: 'लक्षद्वीप' },
  { id: 'manipur', en: 'Manipur', mr: 'मणिपूर', hi: 'मणिपुर' },
  { id: 'meghalaya', en: 'Meghalaya', mr: 'मेघालय', hi: 'मेघालय' },
  { id: 'mizoram', en: 'Mizoram', mr: 'मिझोराम', hi: 'मिज़ोरम' },
  { id: 'nagaland', en: 'Nagaland', mr: 'नागालँड', hi: 'नागालैंड' },
  { id: 'odisha', en: 'Odisha', mr: 'ओडिशा', hi: 'ओडिशा' },
  { id: 'puducherry', en: 'Puducherry', mr: 'पुदुच्चेरी', hi: 'पुडुचेरी' },
  { id: 'sikkim', en: 'Sikkim', mr: 'सिक्कीम', hi: 'सिक्किम' },
  { id: 'tripura', en: 'Tripura', mr: 'त्रिपुरा', hi: 'त्रिपुरा' },
  { id: 'uttar-pradesh', en: 'Uttar Pradesh', mr: 'उत्तर प्रदेश', hi: 'उत्तर प्रदेश' },
  { id: 'uttarakhand', en: 'Uttarakhand', mr: 'उत्तराखंड', hi: 'उत्तराखंड' },
  { id: 'west-bengal', en: 'West Bengal', mr: 'पश्चिम बंगाल', hi: 'पश्चिम बंगाल' },
];

export const STATES = createCatalogue(ENTRIES, /\bstate\b|राज्य/gi);
