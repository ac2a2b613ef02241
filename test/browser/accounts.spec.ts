import { createUser, generatePhone, generateWord, readProfile } from '../support/market';
import {
  chooseOption,
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  requestCode,
  tapAndConfirm,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

async function openAdminScreen(openApp, name) {
  const page = await openApp(await createUser({ isAdmin: true }));
  await tapButton(page, 'Admin console');
  await tapButton(page, new RegExp(`^${name}`));
  return page;
}

test('the language chosen on first launch survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await tapButton(page, /^हिन्दी/);
  await getButton(page, 'कोड भेजें').waitFor();
  await page.reload();
  await expect(getButton(page, 'कोड भेजें')).toBeVisible();
});

test('a change of language reaches the profile', async ({ openApp }) => {
  const user = await createUser({ status: 'rejected', rejectReason: 'Reason' });
  await chooseOption(await openApp(user), 'मराठी');
  await expect.poll(async () => (await readProfile(user.id)).language).toBe('mr');
});

test('a wrong code shows an inline error, and a resend opens after 30 s', async ({ openApp }) => {
  const page = await openApp();
  await page.clock.install();
  await tapButton(page, /^English/);
  await requestCode(page, generatePhone());
  await getField(page, '6-digit code').fill('000 000');
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expect(getButton(page, 'Resend code')).toHaveCount(0);
  await page.clock.fastForward(31_000);
  await expect(getButton(page, 'Resend code')).toBeVisible();
});

test('a rejected user reads the reason, edits and resubmits', async ({ openApp }) => {
  const applicant = await createUser({ status: 'pending', createdAt: 0 });
  const adminPage = await openAdminScreen(openApp, 'Pending users');
  await tapButton(
    getByTestId(adminPage, 'pending-user').filter({ hasText: applicant.firmName }),
    'Reject',
  );
  await getField(adminPage, 'Reason').fill('The GST number is inactive');
  await tapButton(adminPage, 'Reject');

  const page = await openApp(applicant);
  await expect(getText(page, 'The GST number is inactive')).toBeVisible();
  await tapButton(page, 'Edit and resubmit');
  await getField(page, 'GST number').fill('24AAAAA0000A1Z9');
  await expect(getText(page, 'may have a typo')).toBeVisible();
  await tapButton(page, 'Submit for approval');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
});

test('an approved user edits the firm, but not its name', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'Profile & Settings');
  await tapButton(page, 'Edit firm details');
  await expect(getField(page, 'Firm name')).not.toBeEditable();
  await getField(page, 'Contact person').fill('B. Example');
  await tapButton(page, 'Save');
  await expect(getText(page, 'B. Example')).toBeVisible();
});

test('a pending user can delete the account', async ({ openApp }) => {
  const page = await openApp(await createUser({ status: 'pending' }));
  await tapAndConfirm(page, 'Delete account');
  await expect(getText(page, 'This account is closed')).toBeVisible();
});

test('an admin finds a user, suspends and reinstates', async ({ openApp }) => {
  const user = await createUser();
  const page = await openAdminScreen(openApp, 'Find a user');
  await getField(page, 'Trading ID').fill(user.tradingId.replace('TR-', 'tr '));
  await tapButton(page, 'Search');
  await tapAndConfirm(page, 'Suspend');
  await expect.poll(async () => (await readProfile(user.id)).status).toBe('suspended');
  await tapAndConfirm(page, 'Reinstate');
  await expect.poll(async () => (await readProfile(user.id)).status).toBe('approved');
});

test('a market update arrives as a banner that opens it', async ({ openApp }) => {
  const details = `<b>${generateWord()}</b>`;
  const page = await openApp(await createUser());
  await page.waitForFunction(() => localStorage.getItem('ruisetu.account.notifications'));
  const adminPage = await openAdminScreen(openApp, 'Post a market update');
  await fillFields(adminPage, { Headline: 'Arrivals rise', Details: details });
  await tapAndConfirm(adminPage, 'Post update');

  await tapButton(getByTestId(page, 'push-banner'), /Arrivals rise/);
  await expect(getText(page, details)).toBeVisible();
});
