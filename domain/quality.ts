import { NON_UPLAND_VARIETY_IDS } from './catalogues/varieties';
import type { Product } from './product';

export const QUALITY_KEYS = [
  'stapleMm',
  'micronaire',
  'strengthGtex',
  'uniformityPct',
  'outturnPct',
  'moisturePct',
  'trashPct',
  'colourRd',
  'colourPlusB',
] as const;
export type QualityKey = (typeof QUALITY_KEYS)[number];
export type QualityValues = Record<QualityKey, number | null>;

export const QUALITY_SOURCES = ['estimate', 'lab'] as const;
export type QualitySource = (typeof QUALITY_SOURCES)[number];

// prettier-ignore
export type QualityBand =
  | 'fullPrice' | 'deduction' | 'overNorm'
  | 'short' | 'medium' | 'mediumLong' | 'long' | 'extraLong'
  | 'premium' | 'base' | 'discount'
  | 'weak' | 'intermediate' | 'average' | 'strong' | 'veryStrong'
  | 'veryLow' | 'low' | 'high' | 'veryHigh';

export interface Range {
  min: number;
  max: number;
}

export interface QualitySubject extends QualityValues {
  product: Product;
  variety: string;
}

interface BandScale {
  /** A value is rounded to a multiple of `step` before it is compared. */
  step: number;
  /** Inclusive upper bounds, ascending. */
  upperBounds: [number, QualityBand][];
  appliesTo?: (subject: QualitySubject) => boolean;
}

export interface QualityParameter {
  products: readonly Product[];
  isRequired: boolean;
  unit: 'mm' | 'gtex' | 'percent' | null;
  /** The only range that refuses a value. */
  accepted: Range;
  usual: Partial<Record<Product, Range>>;
  bands?: BandScale;
}

const EXTRA_LONG_STAPLE_MM = 32.25;

function isUpland({ variety, stapleMm }: QualitySubject): boolean {
  return !NON_UPLAND_VARIETY_IDS.includes(variety) && (stapleMm ?? 0) < EXTRA_LONG_STAPLE_MM;
}

/** Drives the lot schema, the lot form and the quality sheet. */
// prettier-ignore
export const QUALITY_PARAMETERS: Record<QualityKey, QualityParameter> = {
  stapleMm: {
    products: ['kapas', 'bale'], isRequired: false, unit: 'mm',
    accepted: { min: 15, max: 42 },
    usual: { kapas: { min: 27, max: 31 }, bale: { min: 27, max: 31 } },
    bands: {
      step: 0.5,
      upperBounds: [[20, 'short'], [24.5, 'medium'], [27, 'mediumLong'], [32, 'long'], [Infinity, 'extraLong']],
    },
  },
  micronaire: {
    products: ['kapas', 'bale'], isRequired: false, unit: null,
    accepted: { min: 2, max: 8 },
    usual: { kapas: { min: 3.5, max: 4.8 }, bale: { min: 3.5, max: 4.8 } },
    bands: {
      step: 0.1,
      upperBounds: [[3.4, 'discount'], [3.6, 'base'], [4.2, 'premium'], [4.9, 'base'], [Infinity, 'discount']],
      appliesTo: isUpland,
    },
  },
  strengthGtex: {
    products: ['bale'], isRequired: false, unit: 'gtex',
    accepted: { min: 12, max: 50 },
    usual: { bale: { min: 27, max: 31 } },
    bands: {
      step: 1,
      upperBounds: [[23, 'weak'], [25, 'intermediate'], [28, 'average'], [30, 'strong'], [Infinity, 'veryStrong']],
    },
  },
  uniformityPct: {
    products: ['bale'], isRequired: false, unit: 'percent',
    accepted: { min: 70, max: 92 },
    usual: { bale: { min: 79, max: 84 } },
    bands: {
      step: 1,
      upperBounds: [[76, 'veryLow'], [79, 'low'], [82, 'average'], [85, 'high'], [Infinity, 'veryHigh']],
    },
  },
  outturnPct: {
    products: ['kapas'], isRequired: false, unit: 'percent',
    accepted: { min: 20, max: 45 },
    usual: { kapas: { min: 33, max: 36 } },
  },
  moisturePct: {
    products: ['kapas', 'bale'], isRequired: true, unit: 'percent',
    accepted: { min: 0, max: 30 },
    usual: { bale: { min: 7, max: 9 } },
    // The Cotton Corporation of India's purchase norm for kapas.
    bands: {
      step: 0.001,
      upperBounds: [[8, 'fullPrice'], [12, 'deduction'], [Infinity, 'overNorm']],
      appliesTo: ({ product }) => product === 'kapas',
    },
  },
  trashPct: {
    products: ['kapas', 'bale'], isRequired: true, unit: 'percent',
    accepted: { min: 0, max: 20 },
    usual: { kapas: { min: 2, max: 4.5 }, bale: { min: 2, max: 4.5 } },
  },
  colourRd: {
    products: ['bale'], isRequired: false, unit: null,
    accepted: { min: 40, max: 90 },
    usual: { bale: { min: 72, max: 80 } },
  },
  colourPlusB: {
    products: ['bale'], isRequired: false, unit: null,
    accepted: { min: 4, max: 18 },
    usual: { bale: { min: 7.5, max: 10 } },
  },
};

/** A uniformity value in this range is the uniformity ratio, a different measurement. */
export const UNIFORMITY_RATIO_RANGE: Range = { min: 41, max: 48 };

/** The figures on a lot's card. */
export const HEADLINE_QUALITY_KEYS: Record<Product, QualityKey[]> = {
  kapas: ['stapleMm', 'outturnPct', 'moisturePct', 'trashPct'],
  bale: ['stapleMm', 'micronaire', 'moisturePct', 'trashPct'],
};

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function listQualityKeys(product: Product): QualityKey[] {
  return QUALITY_KEYS.filter((key) => QUALITY_PARAMETERS[key].products.includes(product));
}

export function mapQualityKeys<Value>(
  getValue: (key: QualityKey) => Value,
): Record<QualityKey, Value> {
  const entries = QUALITY_KEYS.map((key) => [key, getValue(key)]);
  return Object.fromEntries(entries) as Record<QualityKey, Value>;
}

export function findQualityBand(key: QualityKey, subject: QualitySubject): QualityBand | null {
  const value = subject[key];
  const { bands } = QUALITY_PARAMETERS[key];
  if (value === null || !bands || bands.appliesTo?.(subject) === false) return null;

  const stepsPerUnit = Math.round(1 / bands.step);
  const rounded = Math.round(value * stepsPerUnit) / stepsPerUnit;
  return bands.upperBounds.find(([upperBound]) => rounded <= upperBound)?.[1] ?? null;
}
