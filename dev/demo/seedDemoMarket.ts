import { randomUUID } from 'node:crypto';

import type { Lot } from '@ruisetu/domain/lot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ruisetu/domain/time';

import { grantAdmin } from '../../functions/accounts/grantAdmin';
import { collections } from '../../functions/database';
import type { Ports } from '../addresses';
import { DEMO_ACCOUNTS, type DemoAccountName } from './accounts';
import { readDocument, registerFirm, runMutation, uploadClip, VERIFY_VERDICT } from './builders';
import { createLotInput, DEMO_LOTS } from './lots';
import { seedThreads } from './seedThreads';

type UserIds = Record<DemoAccountName, string>;

const REJECT_VERDICT = {
  decision: 'reject',
  reason: 'unclear',
  note: 'Demo: please film in daylight.',
} as const;

async function seedAccounts(): Promise<UserIds> {
  const entries = await Promise.all(
    Object.entries(DEMO_ACCOUNTS).map(async ([name, { label, phone, ...firm }]) => {
      const contact = {
        contactPerson: 'Demo Contact',
        whatsapp: phone,
        whatsappOptIn: name === 'mill',
      };
      return [name, await registerFirm(phone, { ...firm, ...contact })] as const;
    }),
  );
  const userIds = Object.fromEntries(entries) as UserIds;
  const { admin, applicant, ...traders } = userIds;

  await grantAdmin(DEMO_ACCOUNTS.admin.phone);
  for (const userId of Object.values(traders)) {
    await runMutation(
      admin,
      'reviewUser',
      { userId, revision: 1, verdict: { decision: 'approve' } },
      Date.now() - 3 * DAY_MS,
    );
  }
  return userIds;
}

async function seedLots(userIds: UserIds, ports: Ports): Promise<Lot[]> {
  const lots: Lot[] = [];
  for (const [index, demoLot] of DEMO_LOTS.entries()) {
    const [seller, sample, product] = demoLot;
    const sellerId = userIds[seller];
    const lotId = randomUUID();
    const openedAt = Date.now() - (4 + 3 * index ** 2) * MINUTE_MS;

    await runMutation(
      sellerId,
      'saveLot',
      { lotId, lot: createLotInput(demoLot, index, openedAt) },
      openedAt,
    );
    if (sample !== 'none') {
      const lintClip = index % 4 === 0 ? 'lint' : 'lint-creamy';
      const media = await uploadClip(ports, product === 'kapas' ? 'kapas' : lintClip);
      await runMutation(sellerId, 'setLotSample', { lotId, media }, openedAt);
    }
    await runMutation(sellerId, 'publishLot', { lotId }, openedAt);

    const lot = await readDocument(collections.lots.doc(lotId));
    if (sample === 'verified' || sample === 'rejected') {
      const verdict = sample === 'verified' ? VERIFY_VERDICT : REJECT_VERDICT;
      await runMutation(
        userIds.admin,
        'reviewSample',
        { lotId, sampleRevision: lot.sampleRevision, verdict },
        openedAt + MINUTE_MS,
      );
    }
    lots.push(lot);
  }
  return lots;
}

export async function seedDemoMarket(ports: Ports): Promise<void> {
  const userIds = await seedAccounts();
  await seedThreads(userIds, await seedLots(userIds, ports));
  const update = {
    title: 'Demo: arrivals steady, lint firm',
    body: 'This update is demo data. Shankar-6 29 mm is quoted at ₹55,200–55,900 a candy in Gujarat. Kapas in Vidarbha trades at ₹7,050–7,820 a quintal, with deductions above 8% moisture.',
  };
  await runMutation(userIds.admin, 'postMarketUpdate', update, Date.now() - HOUR_MS);
}
