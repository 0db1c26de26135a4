import {
  createCustomCycle,
  createCustomHoliday,
  createPeriod,
} from '../../../../preview/scenarios/builders';
import { createCyclePlan } from '../../../../test/support/planFixtures';
import { buildMonthLayout } from '../../../domain/calendar/buildMonthLayout';
import { resolveDays } from '../../../domain/schedule/resolveDays';
import { buildMiniMonthPaths } from './buildMiniMonthPaths';

/** January 2027 starts on a Friday, in column 4. B has the holiday, 30 December to 2 January. */
const plan = {
  ...createCyclePlan(createCustomCycle('A')),
  holidays: [createCustomHoliday('Break', [], [createPeriod('2026-12-30', '2027-01-02', 'B')])],
};
const paths = buildMiniMonthPaths(
  buildMonthLayout('2027-01', 1, (range) => resolveDays(plan, [], range)),
);

test('starts one band for each run of a parent in a row', () => {
  expect(paths.A.match(/M[\d. ]+/g)).toEqual(['M104 1', 'M8 19', 'M8 37', 'M8 55', 'M8 73']);
});

test('clips a band to the month', () => {
  expect(paths.B).toMatch(/^M68.5 1h23a/);
});

test('underlines only the holiday dates of the month', () => {
  expect(paths.holidays).toBe('M68.5 14.5h23');
});
