import { expect } from '@playwright/test';

import { fetchSignInCode } from '../../dev/stack/client';
import { PORTS } from './fixtures';

// Screens lower in the stack stay in the DOM, so every locator is limited to what is visible.

export const DEMO_CLIP = 'dev/demo/clips/kapas.mp4';

/** The last match is the one in a dialog, if one is open. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getText = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const getByTestId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const getLotCard = (page, hasText) =>
  page.getByRole('button').and(page.getByTestId('lot-card')).filter({ hasText });

export const tapButton = (page, name) => getButton(page, name).click();
export const chooseOption = (page, name) =>
  page.getByRole('radio', { name, exact: true }).first().click();
export const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const openLot = (page, lot) => getLotCard(page, lot.sellerTradingId).first().click();

/** Taps a button, and then the button of the same name in the dialog that it opens. */
export async function tapAndConfirm(page, name) {
  await tapButton(page, name);
  await tapButton(page.getByRole('dialog'), name);
}

export async function fillFields(page, values) {
  for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value);
}

export async function pickFromList(page, label, searchText, optionName = searchText) {
  await tapButton(page, new RegExp(`^${label}:`));
  await getField(page, 'Search').fill(searchText);
  await tapButton(page, optionName);
}

export async function requestCode(page, phone) {
  await getField(page, 'Mobile number').fill(phone);
  await tapButton(page, 'Send code');
}

export async function signIn(page, phone) {
  await requestCode(page, phone);
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await fetchSignInCode(PORTS, phone));
  await tapButton(page, 'Sign in');
}

/** Fills the first two steps of a new lot of 20 tons of kapas, and stays on the second. */
export async function fillNewLot(page, moisture = '8') {
  await tapButton(page, 'New lot');
  await chooseOption(page, 'Kapas');
  await pickFromList(page, 'Variety', 'S-6', 'Shankar-6');
  await pickFromList(page, 'Market', 'अकोट', 'Akot');
  await chooseOption(page, 'quintal');
  await fillFields(page, { Quantity: '20', 'Asking price per quintal': '7,450' });
  await tapButton(page, 'Next');
  await fillFields(page, { Moisture: moisture, Trash: '3' });
}

export async function chooseVideo(page, file, buttonName = 'Choose video') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function openSampleStep(page) {
  await fillNewLot(page);
  await tapButton(page, 'Next');
  await getButton(page, 'Choose video').waitFor();
}

/** Opens the first thread in a segment of My trades. */
export async function openThread(page, segment) {
  await openTab(page, 'My trades');
  await openTab(page, segment);
  await getByTestId(page, 'negotiation-card').first().click();
  await getByTestId(page, 'timeline').waitFor();
  return page;
}

export async function sendOffer(page, values = {}) {
  await fillFields(page, values);
  await tapButton(page, 'Review and send');
  await tapButton(page, 'Send offer');
}

export async function acceptOffer(page) {
  await tapButton(page, 'Accept');
  await tapButton(page, 'Agree deal');
}

export async function typeMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send message');
}

export const readVideoProperty = (page, name) =>
  page.locator('video').evaluate((video, key) => video[key], name);

export async function playSample(page) {
  await tapButton(page, /^Play the sample/);
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0.2);
}
