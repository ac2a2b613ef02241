import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { applyAcceptance, applyCounter, applyEnding, findMoveError, MOVES } from './moves';
import { isOverdue } from './negotiation';
import { buildLot, buildNegotiation, buildOfferDraft, NOW } from './testing/fixtures';
import { DAY_MS, HOUR_MS } from './time';

describe('findMoveError on a first offer', () => {
  const attempt = { move: 'accept', side: 'seller', offerId: 'offer', remaining: 20_000, now: NOW };

  test.each([
    [{ move: 'accept' }, null],
    [{ move: 'counter' }, null],
    [{ move: 'decline' }, null],
    [{ move: 'withdraw' }, 'notYourTurn'],
    [{ side: 'buyer', move: 'accept' }, 'notYourTurn'],
    [{ side: 'buyer', move: 'counter' }, 'notYourTurn'],
    [{ side: 'buyer', move: 'decline' }, 'notYourTurn'],
    [{ side: 'buyer', move: 'withdraw' }, null],
    [{ offerId: 'older' }, 'staleOffer'],
    [{ now: NOW + DAY_MS - 1 }, null],
    [{ now: NOW + DAY_MS }, 'offerExpired'],
    [{ remaining: 19_999 }, 'quantityUnavailable'],
    [{ remaining: 19_999, move: 'counter' }, null],
  ])('%j gives %s', (overrides, expected) => {
    expect(findMoveError(buildNegotiation(), { ...attempt, ...overrides })).toBe(expected);
  });
});

describe('random moves by several parties', () => {
  const BUYER_COUNT = 5;
  const PARAMETERS = { seed: 20270108, numRuns: 300 };
  const quantityArbitrary = fc.oneof(
    fc.constantFrom(5000, 10_000),
    fc.integer({ min: 1, max: 20_000 }),
  );
  const stepArbitrary = fc.record({
    index: fc.nat(BUYER_COUNT - 1),
    move: fc.constantFrom(...Object.keys(MOVES), 'accept', 'counter'),
    side: fc.constantFrom('buyer', 'seller'),
    quantity: quantityArbitrary,
    elapsedHours: fc.nat(3),
  });
  const scenarioArbitrary = fc.record({
    quantities: fc.array(quantityArbitrary, { minLength: BUYER_COUNT, maxLength: BUYER_COUNT }),
    steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
  });

  function applyStep(negotiation, lot, { move, side, quantity }, now) {
    if (isOverdue(negotiation, now)) return applyEnding(negotiation, 'expired', null, now);
    const attempt = { move, side, offerId: negotiation.offer.id, remaining: lot.remaining, now };
    if (findMoveError(negotiation, attempt)) return { negotiation };
    if (move === 'accept') return applyAcceptance(negotiation, lot, 'D-TEST', now);
    if (move === 'counter')
      return applyCounter(
        negotiation,
        lot,
        buildOfferDraft(lot, { quantity }, `offer-${now}`),
        now,
      );
    return applyEnding(negotiation, MOVES[move].endReason, side, now);
  }

  /** Returns, for each step, the negotiation before and after it and the resulting market. */
  function runScenario({ quantities, steps }) {
    let lot = buildLot();
    let now = NOW;
    const negotiations = quantities.map((quantity) => buildNegotiation(lot, { quantity }));
    return steps.map((step) => {
      now += step.elapsedHours * HOUR_MS;
      const before = negotiations[step.index];
      const result = applyStep(structuredClone(before), lot, step, now);
      negotiations[step.index] = result.negotiation;
      lot = result.lot ?? lot;
      return { before, after: result.negotiation, lot, negotiations: [...negotiations] };
    });
  }

  function assertOnEveryStep(assertStep) {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => runScenario(scenario).forEach(assertStep)),
      PARAMETERS,
    );
  }

  test('remaining plus agreed equals the quantity of the lot', () => {
    assertOnEveryStep(({ lot, negotiations }) => {
      const deals = negotiations.filter(({ status }) => status === 'agreed');
      expect(deals.reduce((sum, { offer }) => sum + offer.terms.quantity, lot.remaining)).toBe(
        lot.quantity,
      );
    });
  });

  test('remaining is never negative', () => {
    assertOnEveryStep(({ lot }) => expect(lot.remaining).toBeGreaterThanOrEqual(0));
  });

  test('an ended negotiation never changes', () => {
    assertOnEveryStep(({ before, after }) => {
      if (before.status !== 'active') expect(after).toEqual(before);
    });
  });
});
