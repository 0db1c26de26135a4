import { createCustomCycle, createDeviation } from '../../../preview/scenarios/builders';
import { createCyclePlan } from '../../../test/support/planFixtures';
import { computeSwapEffect, listSwapDeviations, type Swap } from './swap';

/** A has 1 to 7 March 2027, and B has 8 to 14 March and 28 December 2026 to 3 January. */
const plan = createCyclePlan(createCustomCycle('AAAAAAABBBBBBB'));

const swap: Swap = {
  givingParent: 'A',
  givenRange: { startDate: '2027-03-05', endDate: '2027-03-06' },
  receivedRange: { startDate: '2027-03-12', endDate: '2027-03-14' },
  comment: 'Wedding',
};

describe('listSwapDeviations', () => {
  test('assigns the given nights to the other parent and the received ones to givingParent', () => {
    expect(listSwapDeviations(swap)).toEqual([
      {
        startDate: '2027-03-05',
        endDate: '2027-03-06',
        actualParent: 'B',
        reason: 'swap',
        comment: 'Wedding',
      },
      {
        startDate: '2027-03-12',
        endDate: '2027-03-14',
        actualParent: 'A',
        reason: 'swap',
        comment: 'Wedding',
      },
    ]);
  });

  test('omits a range that is not chosen', () => {
    expect(listSwapDeviations({ ...swap, givenRange: null })).toMatchObject([
      { startDate: '2027-03-12' },
    ]);
  });
});

describe('computeSwapEffect', () => {
  test('adds the swap to the deviation days of its year', () => {
    const deviations = [
      createDeviation('2026-12-21', '2026-12-21', 'B'),
      createDeviation('2027-01-04', '2027-01-07', 'B'),
    ];

    expect(computeSwapEffect(plan, deviations, swap)).toEqual({
      firstYear: 2027,
      lastYear: 2027,
      before: { A: 0, B: 4, net: -4 },
      after: { A: 3, B: 6, net: -3 },
    });
  });

  test('does not count nights that match the plan', () => {
    expect(computeSwapEffect(plan, [], { ...swap, givingParent: 'B' })?.after).toEqual({
      A: 0,
      B: 0,
      net: 0,
    });
  });

  test('covers both years of a swap across New Year', () => {
    const receivedRange = { startDate: '2026-12-30', endDate: '2026-12-31' };

    expect(computeSwapEffect(plan, [], { ...swap, receivedRange })).toMatchObject({
      firstYear: 2026,
      lastYear: 2027,
      after: { A: 2, B: 2, net: 0 },
    });
  });

  test('is null while no range is chosen', () => {
    expect(
      computeSwapEffect(plan, [], { ...swap, givenRange: null, receivedRange: null }),
    ).toBeNull();
  });
});
