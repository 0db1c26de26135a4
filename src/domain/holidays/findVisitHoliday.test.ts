import {
  createCustomHoliday,
  createHolidayRule,
  createWeekRule,
} from '../../../preview/scenarios/builders';
import { createSchedulePlan } from '../../../test/support/planFixtures';
import { getDayRange } from '../dates/dateRange';
import { resolveDays } from '../schedule/resolveDays';
import { createFixedDatesRule } from './dateRules';
import { findVisitHoliday } from './findVisitHoliday';

const visitTimes = { startTime: '09:00', endTime: '15:00' };
const rule = createHolidayRule(createFixedDatesRule('12-31', '01-01'), 'alternate_even_A', {
  visitTimes,
});
const plan = createSchedulePlan({ holidays: [createCustomHoliday('New Year', [rule])] });
const [day] = resolveDays(plan, [], getDayRange('2027-01-01'));

test('finds the holiday of a visit, also when its occurrence starts in the year before', () => {
  expect(findVisitHoliday(day, { parent: 'A', ...visitTimes }, [])?.name).toBe('New Year');
});

test.each([
  ['parent', { parent: 'B' }],
  ['start time', { startTime: '10:00' }],
  ['end time', { endTime: '16:00' }],
] as const)('finds no holiday for a visit with another %s', (_, overrides) => {
  expect(findVisitHoliday(day, { parent: 'A', ...visitTimes, ...overrides }, [])).toBeUndefined();
});

test('finds the holiday of a visit in a week 1 that starts in December', () => {
  const holiday = createCustomHoliday('Week 1', [createWeekRule(1, 1, 'B', { visitTimes })]);
  const weekPlan = createSchedulePlan({ holidays: [holiday] });
  const [decemberDay] = resolveDays(weekPlan, [], getDayRange('2025-12-30'));
  expect(findVisitHoliday(decemberDay, { parent: 'B', ...visitTimes }, [])).toBe(holiday);
});
