import type { Catalogue } from '../catalogues/catalogue';
import type { Contact } from '../profile';
import { normalizeCharacters } from '../typedInput';
import { findAddresses } from './addresses';
import { findFirmName, findPersonName } from './names';
import { findPhoneNumbers } from './phoneNumbers';
import { mergeSpans } from './spans';

const MASK = '[hidden]';

export type Sender = Partial<Contact>;

interface NormalizedText {
  text: string;
  /** For each index of `text`, and for its length, the corresponding index in the source. */
  sourceIndexes: number[];
}

function normalizeWithIndexes(source: string): NormalizedText {
  let text = '';
  let sourceIndex = 0;
  const sourceIndexes: number[] = [];
  for (const character of source) {
    const normalized = normalizeCharacters(character).toLowerCase();
    text += normalized;
    sourceIndexes.push(...new Array<number>(normalized.length).fill(sourceIndex));
    sourceIndex += character.length;
  }
  return { text, sourceIndexes: [...sourceIndexes, source.length] };
}

/**
 * Replaces each contact detail in `source` with `[hidden]`. Detection runs on a normalised copy,
 * so every other character is returned exactly as typed.
 */
export function maskContacts(source: string, sender: Sender = {}): string {
  const { text, sourceIndexes } = normalizeWithIndexes(source);
  const ownNumbers = [sender.phone, sender.whatsapp].filter((phone) => typeof phone === 'string');
  const spans = mergeSpans([
    ...findAddresses(text),
    ...findPhoneNumbers(text, ownNumbers),
    ...findFirmName(text, sender.firmName ?? ''),
    ...findFirmName(text, sender.clientName ?? ''),
    ...findPersonName(text, sender.contactPerson ?? ''),
  ]);

  let masked = '';
  let sourceIndex: number | undefined = 0;
  for (const { start, end } of spans) {
    masked += source.slice(sourceIndex, sourceIndexes[start]) + MASK;
    sourceIndex = sourceIndexes[end];
  }
  return masked + source.slice(sourceIndex);
}

/** Masks a variety or a town that the user typed. A catalogue id is returned unchanged. */
export function maskFreeTextName(catalogue: Catalogue, name: string, sender: Sender): string {
  return catalogue.findEntry(name)?.id ?? maskContacts(name, sender);
}
