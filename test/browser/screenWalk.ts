import { expect, test } from '@playwright/test';
import { createTranslator } from '@ruisetu/domain/text/translator';
import axe from 'axe-core';

// The default is the hardest case: the narrowest phone and the longest strings.
export const LANGUAGE = process.env.WALK_LANGUAGE ?? 'mr';
const WIDTH = Number(process.env.WALK_WIDTH ?? 320);

export const DEVICE = { viewport: { width: WIDTH, height: Math.round(WIDTH * 2.1) } };
export const t = createTranslator().getFixedT(LANGUAGE);

/** Runs in the page. Returns the text that crosses a screen edge outside a horizontal scroller. */
function findOverflowingText() {
  const isInScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > innerWidth + 1) && !isInScroller(element);
    })
    .map((element) => element.textContent);
}

/** Waits for `readyText`, saves a screenshot to test-results, and checks accessibility and overflow. */
export async function checkScreen(page, name, readyText) {
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findOverflowingText), `overflow on ${name}`).toEqual([]);
}
