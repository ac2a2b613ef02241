import { expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { collections } from '../../functions/database';
import {
  createCounteredBuyer,
  createNegotiation,
  createOpenLot,
  createUser,
  readLot,
  readNegotiation,
  readQuery,
  submitOffer,
} from '../support/market';
import { getOutcome } from './helpers';

test('20 buyers accepting at once on a lot that can serve 10 make exactly 10 deals', async () => {
  const seller = await createUser();
  const lot = await createOpenLot(seller, { quantity: 10_000 });
  const holders = [];
  for (let index = 0; index < 20; index += 1)
    holders.push(await createCounteredBuyer(seller, lot, { quantity: 1000 }));

  const outcomes = await Promise.all(
    holders.map(({ buyer, target }) => getOutcome(runMutation(buyer.id, 'acceptOffer', target))),
  );

  expect(outcomes.sort()).toEqual([
    ...Array(10).fill('ok'),
    ...Array(10).fill('quantityUnavailable'),
  ]);
  expect(
    await readQuery(
      collections.negotiations.where('lotId', '==', lot.id).where('status', '==', 'agreed'),
    ),
  ).toHaveLength(10);
  expect(await readLot(lot.id)).toMatchObject({ remaining: 0, status: 'closed' });
});

test('two first offers at once start one negotiation', async () => {
  const lot = await createOpenLot(await createUser());
  const buyer = await createUser();
  const outcomes = await Promise.all([
    getOutcome(submitOffer(buyer, lot)),
    getOutcome(submitOffer(buyer, lot)),
  ]);
  expect(outcomes.sort()).toEqual(['alreadyNegotiating', 'ok']);
});

test('an accept racing a withdrawal has one outcome', async () => {
  const { seller, buyer, lot, target } = await createNegotiation();
  const outcomes = await Promise.all([
    getOutcome(runMutation(seller.id, 'acceptOffer', target)),
    getOutcome(
      runMutation(buyer.id, 'respondOffer', { ...target, response: { move: 'withdraw' } }),
    ),
  ]);
  expect([
    ...outcomes,
    (await readNegotiation(target)).status,
    (await readLot(lot.id)).remaining,
  ]).toBeOneOf([
    ['ok', 'negotiationEnded', 'agreed', 0],
    ['negotiationEnded', 'ok', 'cancelled', 20_000],
  ]);
});
