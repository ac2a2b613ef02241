import { DAY_MS, HOUR_MS } from '@ruisetu/domain/time';
import { describe, expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { expireOffers } from '../../functions/negotiations/expireOffers';
import {
  counterOffer,
  createDraft,
  createNegotiation,
  createOpenLot,
  createUser,
  readLot,
  readNegotiation,
  readNotifications,
  sendMessage,
  submitOffer,
} from '../support/market';
import { expectRefusal } from './helpers';

const acceptOffer = (user, target, now) => runMutation(user.id, 'acceptOffer', target, now);
const makeMove = (user, target, move) =>
  runMutation(user.id, 'respondOffer', { ...target, response: { move } });

describe('a first offer', () => {
  test('alerts the seller', async () => {
    const { seller, buyer, target } = await createNegotiation();
    expect(await readNotifications(seller, 'offerReceived')).toMatchObject([
      {
        kind: 'offer_received',
        targetId: target.negotiationId,
        values: { tradingId: buyer.tradingId },
      },
    ]);
  });

  test.each([
    [{ quantity: 25_000 }, 'quantityExceedsRemaining'],
    [{ deliveryFrom: '2020-01-01' }, 'deliveryInPast'],
    [{ deliveryTerms: 'delivered' }, 'invalidInput'],
    [{ packaging: 'bales' }, 'invalidInput'],
  ])('with %j is refused', (offer, code) => expectRefusal(createNegotiation({ offer }), code));

  test('is refused on the lot of the caller', async () => {
    const seller = await createUser();
    await expectRefusal(submitOffer(seller, await createOpenLot(seller)), 'ownLot');
  });

  test('is refused on a draft', async () => {
    await expectRefusal(
      submitOffer(await createUser(), await createDraft(await createUser())),
      'lotNotOpen',
    );
  });

  test('is refused when the lot changed after the buyer saw it', async () => {
    const { seller, lot } = await createNegotiation();
    await runMutation(seller.id, 'changeLotPrice', { lotId: lot.id, askingPrice: 7_000_000 });
    await expectRefusal(submitOffer(await createUser(), lot), 'staleLot');
  });

  test('is refused while the buyer has an active negotiation on the lot', async () => {
    const { buyer, lot } = await createNegotiation();
    await expectRefusal(submitOffer(buyer, lot), 'alreadyNegotiating');
  });

  test('is accepted after the previous offer is overdue', async () => {
    const { buyer, lot } = await createNegotiation({ now: Date.now() - DAY_MS });
    expect((await readNegotiation(await submitOffer(buyer, lot))).status).toBe('active');
  });
});

describe('a move', () => {
  test.each([
    ['seller', 'accept', 'agreed', 'accepted'],
    ['seller', 'decline', 'declined', 'declined'],
    ['buyer', 'withdraw', 'cancelled', 'offerWithdrawn'],
  ])('by the %s to %s ends the negotiation as %s', async (side, move, status, endReason) => {
    const scenario = await createNegotiation();
    await makeMove(scenario[side], scenario.target, move);
    expect(await readNegotiation(scenario.target)).toMatchObject({ status, endReason });
  });

  test('to counter passes the turn', async () => {
    const { seller, lot, target } = await createNegotiation();
    const counter = await counterOffer(seller, lot, target);
    await expectRefusal(counterOffer(seller, lot, counter), 'notYourTurn');
  });

  test('to accept the offer of the caller is refused', async () => {
    const { buyer, target } = await createNegotiation();
    await expectRefusal(acceptOffer(buyer, target), 'notYourTurn');
  });

  test('by a user who is not a party is refused', async () => {
    const { target } = await createNegotiation();
    await expectRefusal(
      acceptOffer(await createUser({ isAdmin: true }), target),
      'negotiationNotFound',
    );
  });

  test('to accept an earlier offer is refused', async () => {
    const { seller, buyer, lot, target } = await createNegotiation();
    await counterOffer(buyer, lot, await counterOffer(seller, lot, target));
    await expectRefusal(acceptOffer(seller, target), 'staleOffer');
  });
});

describe('the deadline', () => {
  const offeredAt = Date.now() - HOUR_MS;

  test('admits an accept just before it', async () => {
    const { seller, target } = await createNegotiation({ now: offeredAt });
    expect((await acceptOffer(seller, target, offeredAt + DAY_MS - 1)).dealCode).toMatch(
      /^D-\w{5}$/,
    );
  });

  test('refuses an accept just after it, and records the expiry', async () => {
    const { seller, target } = await createNegotiation({ now: offeredAt });
    await expectRefusal(acceptOffer(seller, target, offeredAt + DAY_MS), 'offerExpired');
    expect((await readNegotiation(target)).status).toBe('expired');
  });

  test('is announced once to each party by repeated sweeps', async () => {
    const { seller, buyer } = await createNegotiation({ now: Date.now() - DAY_MS });
    await expireOffers(Date.now());
    await expireOffers(Date.now());
    expect([
      await readNotifications(seller, 'expired'),
      await readNotifications(buyer, 'expired'),
    ]).toMatchObject([[{}], [{}]]);
  });

  test('is not applied early by the sweep', async () => {
    const { target } = await createNegotiation({ now: Date.now() - 23 * HOUR_MS });
    await expireOffers(Date.now());
    expect((await readNegotiation(target)).status).toBe('active');
  });
});

describe('a deal', () => {
  test('for part of the lot leaves a larger offer active but unacceptable', async () => {
    const { seller, lot, target } = await createNegotiation();
    await acceptOffer(seller, await submitOffer(await createUser(), lot, { quantity: 5000 }));
    await expectRefusal(acceptOffer(seller, target), 'quantityUnavailable');
    expect((await readNegotiation(target)).status).toBe('active');
  });

  test('for all of the lot cancels the other negotiations with an alert', async () => {
    const { seller, buyer, lot, target } = await createNegotiation();
    await acceptOffer(seller, await submitOffer(await createUser(), lot));
    expect(await readNegotiation(target)).toMatchObject({
      status: 'cancelled',
      endReason: 'soldOut',
    });
    expect(await readNotifications(buyer, 'soldOut')).toHaveLength(1);
  });

  test('of 47.8, three times, closes a lot of 143.4', async () => {
    const seller = await createUser();
    const lot = await createOpenLot(seller, { quantity: 143_400, unit: 'candy' });
    for (let index = 0; index < 3; index += 1) {
      await acceptOffer(seller, await submitOffer(await createUser(), lot, { quantity: 47_800 }));
    }
    expect(await readLot(lot.id)).toMatchObject({ status: 'closed', remaining: 0 });
  });

  test('keeps the lot as it was agreed', async () => {
    const { seller, lot, target } = await createNegotiation({ offer: { quantity: 5000 } });
    await acceptOffer(seller, target);
    await runMutation(seller.id, 'changeLotPrice', { lotId: lot.id, askingPrice: 8_000_000 });
    expect((await readNegotiation(target)).lot.askingPrice).toBe(lot.askingPrice);
  });
});

describe('a message', () => {
  test('is refused once the negotiation is declined', async () => {
    const { seller, buyer, target } = await createNegotiation();
    await makeMove(seller, target, 'decline');
    await expectRefusal(sendMessage(buyer, target, 'Why?'), 'negotiationEnded');
  });

  test.each([
    ['\u200b ', 'required'],
    ['x'.repeat(1001), 'messageTooLong'],
  ])('of case %# is refused', async (body, code) => {
    const { buyer, target } = await createNegotiation();
    await expectRefusal(sendMessage(buyer, target, body), code);
  });

  test('is refused as the 31st in a minute', async () => {
    const { buyer, target } = await createNegotiation();
    for (let index = 0; index < 30; index += 1) await sendMessage(buyer, target, 'Hello');
    await expectRefusal(sendMessage(buyer, target, 'Hello'), 'tooManyMessages');
  });

  test('cannot be marked read before it exists', async () => {
    const { seller, target } = await createNegotiation();
    await runMutation(seller.id, 'markThreadRead', {
      negotiationId: target.negotiationId,
      sequence: 99,
    });
    expect((await readNegotiation(target)).readSequence.seller).toBe(1);
  });
});
