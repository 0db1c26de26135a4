import { createCustomCycle, createDeviation } from '../../../preview/scenarios/builders';
import { createCyclePlan, createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveRange } from '../../../test/support/resolveRange';
import { countDeviationDays } from './countDeviationDays';
import { countNights } from './countNights';
import { countNightsByMonth } from './countNightsByMonth';
import { getPercentages } from './getPercentages';
import { listStays } from './listStays';
import { summarizeDeviations } from './summarizeDeviations';

/** A has 4 to 10 and 18 to 24 January 2027. */
const plan = createCyclePlan(createCustomCycle('AAAAAAA BBBBBBB'));
const planWithoutRotation = createSchedulePlan({ rotations: [] });
const deviations = [
  createDeviation('2027-01-08', '2027-01-12', 'B'),
  createDeviation('2027-01-15', '2027-01-15', 'A'),
];

describe('countNights', () => {
  test('counts planned and effective nights separately', () => {
    const days = resolveRange(plan, '2027-01-04', '2027-01-17', deviations);
    expect(countNights(days)).toEqual({ planned: { A: 7, B: 7 }, effective: { A: 5, B: 9 } });
  });

  test('skips dates without a parent', () => {
    const days = resolveRange(planWithoutRotation, '2027-01-04', '2027-01-17', deviations);
    expect(countNights(days)).toEqual({ planned: { A: 0, B: 0 }, effective: { A: 1, B: 5 } });
  });
});

test.each([
  [
    { A: 186, B: 179 },
    { A: 51, B: 49 },
  ],
  [
    { A: 2, B: 1 },
    { A: 66.7, B: 33.3 },
  ],
  [
    { A: 1, B: 15 },
    { A: 6.3, B: 93.7 },
  ],
  [
    { A: 5, B: 0 },
    { A: 100, B: 0 },
  ],
  [
    { A: 0, B: 5 },
    { A: 0, B: 100 },
  ],
  [
    { A: 0, B: 0 },
    { A: 0, B: 0 },
  ],
])('getPercentages of %j is %j', (counts, expectedPercentages) => {
  expect(getPercentages(counts)).toEqual(expectedPercentages);
});

describe('countDeviationDays', () => {
  test('credits only the dates that differ from the plan', () => {
    const days = resolveRange(plan, '2027-01-01', '2027-01-31', deviations);
    expect(countDeviationDays(days)).toEqual({ A: 1, B: 3, net: -2 });
  });

  test('is clipped to the period', () => {
    const days = resolveRange(plan, '2027-01-10', '2027-01-14', deviations);
    expect(countDeviationDays(days)).toEqual({ A: 0, B: 1, net: -1 });
  });
});

test('countNightsByMonth counts only the dates of a partial month', () => {
  expect(countNightsByMonth(resolveRange(plan, '2027-01-30', '2027-02-03'))).toEqual([
    { month: '2027-01', planned: { A: 0, B: 2 }, effective: { A: 0, B: 2 } },
    { month: '2027-02', planned: { A: 3, B: 0 }, effective: { A: 3, B: 0 } },
  ]);
});

describe('listStays', () => {
  test('joins a deviation with the adjacent planned nights', () => {
    expect(listStays(resolveRange(plan, '2027-01-06', '2027-01-14', deviations))).toEqual([
      { parent: 'A', startDate: '2027-01-06', endDate: '2027-01-07', nightCount: 2 },
      { parent: 'B', startDate: '2027-01-08', endDate: '2027-01-14', nightCount: 7 },
    ]);
  });

  test('ends a stay at a date without a parent', () => {
    const separateNights = [
      createDeviation('2027-01-04', '2027-01-04', 'B'),
      createDeviation('2027-01-06', '2027-01-06', 'B'),
    ];
    const stays = listStays(
      resolveRange(planWithoutRotation, '2027-01-04', '2027-01-06', separateNights),
    );
    expect(stays.map((stay) => stay.nightCount)).toEqual([1, 1]);
  });
});

describe('summarizeDeviations', () => {
  function summarizePeriod(startDate, endDate) {
    return summarizeDeviations(deviations, resolveRange(plan, startDate, endDate, deviations));
  }

  test('reports the counted days and planned parents of each deviation', () => {
    expect(summarizePeriod('2027-01-01', '2027-01-31')).toMatchObject([
      { countedDayCount: 3, plannedParents: ['A', 'B'] },
      { countedDayCount: 1, plannedParents: ['B'] },
    ]);
  });

  test('clips a deviation to the period', () => {
    expect(summarizePeriod('2027-01-09', '2027-01-10')).toEqual([
      {
        deviation: deviations[0],
        clippedRange: { startDate: '2027-01-09', endDate: '2027-01-10' },
        countedDayCount: 2,
        plannedParents: ['A'],
      },
    ]);
  });

  test('is empty for a period without days', () => {
    expect(summarizeDeviations(deviations, [])).toEqual([]);
  });

  test('omits deviations outside the period', () => {
    expect(summarizePeriod('2027-01-13', '2027-01-14')).toEqual([]);
  });
});
