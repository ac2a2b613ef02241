/** A stored quantity is an integer: thousandths of the lot's unit. */
export const QUANTITY_SCALE = 1000;
export const STANDARD_BALE_KG = 170;

export const LOT_UNITS = ['ton', 'candy'] as const;
export type LotUnit = (typeof LOT_UNITS)[number];

export const PRICE_UNITS = ['candy', 'quintal', 'ton'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

/** A unit in which a user may enter or read a quantity. */
export type EntryUnit = PriceUnit | 'bale';

const UNIT_KG: Record<PriceUnit, number> = { ton: 1000, candy: 355.6, quintal: 100 };

export function getUnitKg(unit: EntryUnit, baleKg: number = STANDARD_BALE_KG): number {
  return unit === 'bale' ? baleKg : UNIT_KG[unit];
}

/** Converts `count` of `entryUnit` to a stored quantity of `lotUnit`. */
export function convertToQuantity(
  count: number,
  entryUnit: EntryUnit,
  lotUnit: LotUnit,
  baleKg?: number,
): number {
  return Math.round((count * getUnitKg(entryUnit, baleKg) * QUANTITY_SCALE) / getUnitKg(lotUnit));
}

/** Converts a stored quantity of `lotUnit` to an unrounded count of `entryUnit`. */
export function convertFromQuantity(
  quantity: number,
  lotUnit: LotUnit,
  entryUnit: EntryUnit,
  baleKg?: number,
): number {
  return (quantity * getUnitKg(lotUnit)) / (getUnitKg(entryUnit, baleKg) * QUANTITY_SCALE);
}

/** Like `convertToQuantity`, but a bale count within half a bale of `lot.remaining` takes it all. */
export function resolveOfferQuantity(
  count: number,
  entryUnit: EntryUnit,
  lot: { unit: LotUnit; remaining: number },
  baleKg?: number,
): number {
  const remainingBales = convertFromQuantity(lot.remaining, lot.unit, 'bale', baleKg);
  const takesAll = entryUnit === 'bale' && count > 0 && Math.abs(count - remainingBales) <= 0.5;
  return takesAll ? lot.remaining : convertToQuantity(count, entryUnit, lot.unit, baleKg);
}
