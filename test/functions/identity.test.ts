import { beforeEach, describe, expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { fetchOutbox } from '../../dev/stack/client';
import { waitForJobs } from '../../dev/stack/waitForJobs';
import { collections } from '../../functions/database';
import { executeAction } from '../../functions/executeAction';
import {
  counterOffer,
  createOpenLot,
  createUser,
  generateWord,
  readLot,
  readNegotiation,
  readProfile,
  readQuery,
  readTimeline,
  sendMessage,
  submitOffer,
} from '../support/market';
import { expectRefusal, PORTS } from './helpers';

let seller;
let buyer;

async function createBroker() {
  return {
    ...(await createUser({ firmType: 'broker', whatsappOptIn: true })),
    clientName: `${generateWord()} Mills`,
  };
}

beforeEach(async () => {
  [seller, buyer] = await Promise.all([createBroker(), createBroker()]);
});

const pickContact = ({ firmName, contactPerson, phone, whatsapp, gst, clientName }) => ({
  firmName,
  contactPerson,
  phone,
  whatsapp,
  gst,
  clientName,
});
const listSecrets = (user) =>
  Object.values(pickContact(user)).map((value) => value.replace('+91', ''));
const getBrokerage = ({ clientName }, pct = 0.5) => ({ clientName, pct, payer: 'seller' });
const getContact = (user, { negotiationId }) =>
  executeAction('getContact', { negotiationId }, user.id);

test('before agreement, nothing that either party can read holds an identity', async () => {
  const [sellerText, buyerText] = [seller, buyer].map((user) => listSecrets(user).join(', '));
  const createTerms = (user, text) => ({
    note: text,
    deliveryTerms: 'delivered',
    destination: text,
    brokerage: getBrokerage(user),
  });
  const lot = await createOpenLot(seller, {
    variety: sellerText,
    market: sellerText,
    brokerage: getBrokerage(seller),
  });
  const target = await submitOffer(buyer, lot, createTerms(buyer, buyerText));
  const replies = [
    target,
    await sendMessage(buyer, target, buyerText),
    await counterOffer(seller, lot, target, createTerms(seller, sellerText)),
    await sendMessage(seller, target, sellerText),
    await runMutation(buyer.id, 'markThreadRead', {
      negotiationId: target.negotiationId,
      sequence: 4,
    }),
    await getContact(buyer, target).catch((error) => error),
    await getContact(seller, target).catch((error) => error),
    await executeAction('findUser', { tradingId: seller.tradingId }, buyer.id).catch(
      (error) => error,
    ),
    await executeAction('listPendingUsers', {}, buyer.id).catch((error) => error),
  ];
  await waitForJobs();

  const documents = [
    await readLot(lot.id),
    await readNegotiation(target),
    await readTimeline(target),
  ];
  for (const user of [seller, buyer]) {
    documents.push(
      await readProfile(user.id),
      await readQuery(collections.notifications.where('userId', '==', user.id)),
      await readQuery(collections.requestReceipts.where('userId', '==', user.id)),
      await fetchOutbox(PORTS, 'whatsapp', user.whatsapp).then((entries) =>
        entries.map(({ text }) => text),
      ),
    );
  }
  const normalizeText = (text) => text.toLowerCase().replaceAll(' ', '');
  const readableText = normalizeText(JSON.stringify([replies, documents]));
  expect(readableText).toContain('[hidden]');
  expect(
    [seller, buyer]
      .flatMap(listSecrets)
      .filter((secret) => readableText.includes(normalizeText(secret))),
  ).toEqual([]);
});

describe('a negotiation between two brokers', () => {
  let lot;
  let target;
  beforeEach(async () => {
    lot = await createOpenLot(seller, { brokerage: getBrokerage(seller, 1) });
    target = await submitOffer(buyer, lot, { brokerage: getBrokerage(buyer) });
  });

  test('has both commissions in its first offer', async () => {
    expect((await readNegotiation(target)).offer.terms.commissions).toEqual({
      buyer: { pct: 0.5, payer: 'seller' },
      seller: { pct: 1, payer: 'seller' },
    });
  });

  test('lets a side change only its own commission', async () => {
    await counterOffer(seller, lot, target, { brokerage: null });
    expect((await readNegotiation(target)).offer.terms.commissions).toMatchObject({
      buyer: { pct: 0.5 },
      seller: null,
    });
  });

  test('releases no contact before agreement', () =>
    expectRefusal(getContact(buyer, target), 'notAgreed'));

  test('tells the sender when text was masked', async () => {
    expect(await sendMessage(buyer, target, 'gin@example.com')).toEqual({ wasMasked: true });
  });

  test('does not confirm a guessed name by masking a destination that the other party wrote', async () => {
    const guess = { deliveryTerms: 'delivered', destination: seller.firmName };
    const guessedOffer = await counterOffer(
      buyer,
      lot,
      await counterOffer(seller, lot, target),
      guess,
    );
    await counterOffer(seller, lot, guessedOffer, guess);
    expect((await readNegotiation(target)).offer.terms.destination).toBe(seller.firmName);
  });

  describe('once agreed', () => {
    beforeEach(() => runMutation(seller.id, 'acceptOffer', target));

    test('gives each party the contact and client of the other', async () => {
      expect([await getContact(buyer, target), await getContact(seller, target)]).toEqual([
        { contact: pickContact(seller) },
        { contact: pickContact(buyer) },
      ]);
    });

    test('gives an admin no contact', async () => {
      await expectRefusal(
        getContact(await createUser({ isAdmin: true }), target),
        'negotiationNotFound',
      );
    });

    test('no longer masks messages', async () => {
      await sendMessage(buyer, target, 'call 9000012345');
      expect((await readTimeline(target)).at(-1).body).toBe('call 9000012345');
    });
  });
});
