import { getDependencies } from '../dependencies';

/** Returns null when there is no key, or no store was handed in. */
export function getMediaUrl(key: string | null): string | null {
  return key === null ? null : (getDependencies().mediaStore?.urlFor(key) ?? null);
}
