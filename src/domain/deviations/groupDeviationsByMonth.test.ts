import { createDeviation } from '../../../test/support/createFamilyData';
import { buildPlan, resolveRange } from '../../../test/support/scheduleBuilders';
import type { StoredDeviation } from '../schedule/storedTypes';
import { summarizeDeviations } from '../totals/summarizeDeviations';
import { groupDeviationsByMonth } from './groupDeviationsByMonth';

function groupIdsOf2027(deviations: StoredDeviation[]) {
  const days = resolveRange(buildPlan(), '2027-01-01', '2027-12-31', deviations);
  return groupDeviationsByMonth(summarizeDeviations(deviations, days)).map(
    ({ month, summaries }) => [month, summaries.map(({ deviation }) => deviation.id)],
  );
}

test('orders months and their deviations newest first', () => {
  const deviations = [
    createDeviation({ id: 'first', startDate: '2027-01-09', endDate: '2027-01-09' }),
    createDeviation({ id: 'second', startDate: '2027-01-30', endDate: '2027-02-02' }),
    createDeviation({ id: 'third', startDate: '2027-03-02', endDate: '2027-03-03' }),
  ];

  expect(groupIdsOf2027(deviations)).toEqual([
    ['2027-03', ['third']],
    ['2027-01', ['second', 'first']],
  ]);
});

test('puts a deviation that began before the period in the first month of the period', () => {
  const deviation = createDeviation({
    id: 'first',
    startDate: '2026-12-30',
    endDate: '2027-01-02',
  });

  expect(groupIdsOf2027([deviation])).toEqual([['2027-01', ['first']]]);
});
