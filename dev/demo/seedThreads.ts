import type { Lot } from '@ruisetu/domain/lot';
import { convertToPaise } from '@ruisetu/domain/money';
import { MINUTE_MS } from '@ruisetu/domain/time';

import type { DemoAccountName } from './accounts';
import { createOfferInput, runMutation } from './builders';

interface DemoThread {
  buyer: DemoAccountName;
  /** An index into `DEMO_LOTS`. */
  lotIndex: number;
  /** How far below the asking price the first offer is. */
  discountRupees: number;
  ageMinutes: number;
  outcome: 'offered' | 'countered' | 'declined' | 'agreed';
}

const DEMO_THREADS: DemoThread[] = [
  // Older than an offer's lifetime, so the first sweep expires it.
  { buyer: 'mill', lotIndex: 29, discountRupees: 3000, ageMinutes: 1600, outcome: 'offered' },
  { buyer: 'mill', lotIndex: 22, discountRupees: 2400, ageMinutes: 400, outcome: 'declined' },
  { buyer: 'mill', lotIndex: 11, discountRupees: 800, ageMinutes: 180, outcome: 'agreed' },
  { buyer: 'ginner', lotIndex: 3, discountRupees: 1200, ageMinutes: 20, outcome: 'offered' },
  { buyer: 'secondMill', lotIndex: 5, discountRupees: 900, ageMinutes: 45, outcome: 'offered' },
  { buyer: 'broker', lotIndex: 5, discountRupees: 500, ageMinutes: 35, outcome: 'offered' },
  { buyer: 'mill', lotIndex: 5, discountRupees: 800, ageMinutes: 25, outcome: 'countered' },
];

const MAX_OFFER_QUANTITY = 47_800;

async function seedThread(
  { buyer, discountRupees, ageMinutes, outcome }: DemoThread,
  buyerId: string,
  lot: Lot,
): Promise<void> {
  const getTime = (minute: number): number => Date.now() - (ageMinutes - minute) * MINUTE_MS;
  const discount = convertToPaise(discountRupees);
  const quantity = Math.min(lot.remaining, MAX_OFFER_QUANTITY);

  const offer = createOfferInput(lot, {
    price: lot.askingPrice - discount,
    quantity,
    deliveryTerms: 'for_destination',
    destination: buyer === 'ginner' ? 'rajkot' : 'coimbatore',
    paymentDays: 15,
    brokerage:
      buyer === 'broker' ? { clientName: 'Demo Client Mills', pct: 0.5, payer: 'buyer' } : null,
  });
  const first = await runMutation(
    buyerId,
    'submitOffer',
    { lotId: lot.id, lotRevision: lot.revision, offer },
    getTime(0),
  );
  const { negotiationId } = first;
  if (outcome === 'offered') return;
  if (outcome === 'declined') {
    await runMutation(
      lot.sellerId,
      'respondOffer',
      { ...first, response: { move: 'decline' } },
      getTime(9),
    );
    return;
  }

  const body = 'Rate is firm today. Call me on 90000 00001';
  await runMutation(lot.sellerId, 'sendMessage', { negotiationId, body }, getTime(8));
  const response = {
    move: 'counter',
    offer: createOfferInput(lot, { price: lot.askingPrice - discount / 2, quantity }),
  } as const;
  const { offerId } = await runMutation(
    lot.sellerId,
    'respondOffer',
    { ...first, response },
    getTime(12),
  );
  if (outcome === 'agreed')
    await runMutation(buyerId, 'acceptOffer', { negotiationId, offerId }, getTime(20));
}

export async function seedThreads(
  userIds: Record<DemoAccountName, string>,
  lots: Lot[],
): Promise<void> {
  for (const thread of DEMO_THREADS) {
    const lot = lots[thread.lotIndex];
    if (!lot) throw new Error(`DEMO_LOTS has no index ${thread.lotIndex}`);
    await seedThread(thread, userIds[thread.buyer], lot);
  }
}
