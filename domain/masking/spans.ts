/** A half-open range of UTF-16 indexes. */
export interface Span {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function findSpans(text: string, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map(getMatchSpan);
}

/** Sorts `spans` and joins those that overlap or touch. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of [...spans].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && span.start <= previous.end) previous.end = Math.max(previous.end, span.end);
    else merged.push({ ...span });
  }
  return merged;
}

/** Builds a pattern for `source` between word boundaries. `\b` does not work for Devanagari. */
export function createWordPattern(source: string): RegExp {
  return new RegExp(`(?<![\\p{L}\\p{M}])(?:${source})(?![\\p{L}\\p{M}])`, 'gu');
}
