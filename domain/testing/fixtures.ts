import { createDefaultTerms } from '../forms/offerForm';
import { createDraftLot, openLot } from '../lot';
import { startNegotiation } from '../moves';

/** 8 January 2027, 11:30 am in India. */
export const NOW = Date.parse('2027-01-08T06:00:00Z');

/** 20 tons of kapas at ₹74,500 a ton, as `saveLot` takes it. */
export function buildLotInput(overrides = {}) {
  return {
    product: 'kapas',
    variety: 'shankar-6',
    market: 'rajkot',
    quantity: 20_000,
    unit: 'ton',
    askingPrice: 7_450_000,
    brokerage: null,
    stapleMm: 29,
    micronaire: 4.1,
    strengthGtex: null,
    uniformityPct: null,
    outturnPct: null,
    moisturePct: 8,
    trashPct: 3,
    colourRd: null,
    colourPlusB: null,
    cropYear: '2024-25',
    qualitySource: 'estimate',
    labTestDate: null,
    ...overrides,
  };
}

export function buildLot(overrides = {}) {
  const { brokerage, ...details } = buildLotInput({ sellerCommission: null, ...overrides });
  const identifiers = {
    id: 'lot',
    code: 'L-7K4Q',
    sellerId: 'seller',
    sellerTradingId: 'TR-11111',
  };
  return { ...openLot(createDraftLot(identifiers, details, NOW), NOW), ...overrides };
}

export function buildOfferDraft(lot, terms = {}, id = 'offer') {
  return { id, terms: { ...createDefaultTerms(lot, NOW), ...terms }, note: '', wasMasked: false };
}

/** A first offer, made at `NOW`, that awaits the seller. */
export function buildNegotiation(lot = buildLot(), terms = {}) {
  const buyer = { id: 'buyer', tradingId: 'TR-22222' };
  return startNegotiation('negotiation', lot, buyer, buildOfferDraft(lot, terms), NOW).negotiation;
}
