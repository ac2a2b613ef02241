import { getMatchScope, NO_FILTERS } from '@ruisetu/domain/matching';
import { beforeEach, describe, expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { fetchOutbox } from '../../dev/stack/client';
import { waitForJobs } from '../../dev/stack/waitForJobs';
import { fanOutPage } from '../../functions/alerts/fanOutPage';
import { PAGE_SIZE } from '../../functions/alerts/recipientPages';
import { runJob } from '../../functions/alerts/runJob';
import { sendWhatsAppAlert } from '../../functions/alerts/sendWhatsAppAlert';
import { collections, database } from '../../functions/database';
import {
  createDraft,
  createOpenLot,
  createUser,
  generateWord,
  readQuery,
  readSendLog,
  submitOffer,
} from '../support/market';
import { PORTS, SENDERS } from './helpers';

async function readRecipientIds(targetId) {
  await waitForJobs();
  return (await readQuery(collections.notifications.where('targetId', '==', targetId)))
    .map(({ userId }) => userId)
    .sort();
}

describe('opening a lot', () => {
  let variety;
  let seller;
  let buyer;
  beforeEach(async () => {
    variety = generateWord();
    [seller, buyer] = await Promise.all([createUser(), createUser({ whatsappOptIn: true })]);
  });

  async function saveMatches(userIds, criteriaList) {
    const batch = database.batch();
    for (const userId of userIds) {
      criteriaList.forEach((criteria, index) => {
        const match = {
          ...NO_FILTERS,
          id: `${userId}_${index}`,
          userId,
          variety,
          whatsapp: false,
          ...criteria,
        };
        batch.set(collections.savedMatches.doc(match.id), {
          ...match,
          scope: getMatchScope(match),
        });
      });
    }
    await batch.commit();
  }

  const openLotAndReadRecipients = async (overrides) =>
    readRecipientIds((await createOpenLot(seller, { variety, ...overrides })).id);

  test('alerts a user with two fitting matches once', async () => {
    await saveMatches([buyer.id], [{}, { maxMoisture: 10 }]);
    expect(await openLotAndReadRecipients()).toEqual([buyer.id]);
  });

  test('does not alert a user whose match does not fit', async () => {
    await saveMatches([buyer.id], [{ maxMoisture: 7 }]);
    expect(await openLotAndReadRecipients()).toEqual([]);
  });

  test('does not alert the seller', async () => {
    await saveMatches([seller.id], [{}]);
    expect(await openLotAndReadRecipients()).toEqual([]);
  });

  test('matches S-6 to Shankar-6', async () => {
    const market = generateWord();
    await saveMatches([buyer.id], [{ variety: 'S-6', market }]);
    expect(await openLotAndReadRecipients({ variety: 'Shankar-6', market })).toEqual([buyer.id]);
  });

  test('is not announced while the lot is a draft', async () => {
    await saveMatches([buyer.id], [{}]);
    expect(await readRecipientIds((await createDraft(seller, { variety })).id)).toEqual([]);
  });

  test('alerts a user whose matches span two pages once', async () => {
    const userIds = Array.from({ length: PAGE_SIZE / 2 }, () => collections.profiles.doc().id);
    await saveMatches(userIds, [{}, {}, {}]);
    expect(await openLotAndReadRecipients()).toEqual(userIds.sort());
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with the WhatsApp toggle %s sends %d messages', async (whatsapp, expected) => {
    await saveMatches([buyer.id], [{ whatsapp }]);
    await openLotAndReadRecipients();
    expect(await readSendLog(buyer, 'whatsapp')).toHaveLength(expected);
  });

  test('alerts once when its trigger arrives twice', async () => {
    const lot = await createOpenLot(seller, { variety });
    await waitForJobs();
    await saveMatches([buyer.id], [{}]);
    const job = await collections.jobs.add({
      kind: 'lotMatch',
      targetId: lot.id,
      content: { key: 'lotMatch', values: {} },
      cursor: null,
    });
    await runJob(job.id, () => SENDERS);
    expect(await readRecipientIds(lot.id)).toEqual([buyer.id]);
  });
});

describe('a market update', () => {
  async function readApprovedIds() {
    return (await readQuery(collections.profiles.where('status', '==', 'approved')))
      .map(({ id }) => id)
      .sort();
  }

  test('reaches every approved user once, over several pages', async () => {
    const batch = database.batch();
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      const reference = collections.profiles.doc();
      batch.create(reference, {
        id: reference.id,
        status: index === 0 ? 'rejected' : 'approved',
        whatsappOptIn: false,
      });
    }
    await batch.commit();
    const admin = await createUser({ isAdmin: true });
    const { updateId } = await runMutation(admin.id, 'postMarketUpdate', {
      title: 'Arrivals rise',
      body: 'Details',
    });
    expect(await readRecipientIds(updateId)).toEqual(await readApprovedIds());
  });

  test('is not repeated when a finished page is retried', async () => {
    await createUser();
    const job = {
      kind: 'marketUpdate',
      targetId: generateWord(),
      content: { key: 'marketUpdate', values: { title: 'Title' } },
      cursor: null,
    };
    const { id } = await collections.jobs.add(job);
    await fanOutPage(id, job);
    await fanOutPage(id, job);
    expect(await readRecipientIds(job.targetId)).toEqual(await readApprovedIds());
  });
});

describe('WhatsApp', () => {
  const buildNotification = (user, title = 'Title') => ({
    id: generateWord(),
    userId: user.id,
    key: 'marketUpdate',
    values: { title },
  });
  const fetchMessages = (user) => fetchOutbox(PORTS, 'whatsapp', user.whatsapp);

  test('carries an offer as a template in the language of the recipient', async () => {
    const [seller, buyer] = await Promise.all([
      createUser({ whatsappOptIn: true, language: 'hi' }),
      createUser(),
    ]);
    await submitOffer(buyer, await createOpenLot(seller));
    await expect
      .poll(() => fetchMessages(seller))
      .toMatchObject([
        {
          template: 'offer_received',
          language: 'hi',
          params: [buyer.tradingId, 'शंकर-6 कपास (कच्चा) · राजकोट', '₹74,500 /टन', '20 टन'],
        },
      ]);
  });

  test.each([{ whatsappOptIn: false }, { whatsappOptIn: true, status: 'suspended' }])(
    'is not sent to a user with %j',
    async (profile) => {
      const user = await createUser(profile);
      await sendWhatsAppAlert(buildNotification(user), SENDERS.sendWhatsApp);
      expect(await fetchMessages(user)).toEqual([]);
    },
  );

  test('has no line break or run of spaces in a parameter', async () => {
    const user = await createUser({ whatsappOptIn: true });
    await sendWhatsAppAlert(buildNotification(user, 'Rates\n\tup     today'), SENDERS.sendWhatsApp);
    expect(await fetchMessages(user)).toMatchObject([{ params: ['Rates up today'] }]);
  });

  test('is sent once for one notification', async () => {
    const user = await createUser({ whatsappOptIn: true });
    const notification = buildNotification(user);
    await sendWhatsAppAlert(notification, SENDERS.sendWhatsApp);
    await sendWhatsAppAlert(notification, SENDERS.sendWhatsApp);
    expect(await fetchMessages(user)).toHaveLength(1);
  });
});
