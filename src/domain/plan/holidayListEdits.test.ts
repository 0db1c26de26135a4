import { createCustomHoliday, createHoliday } from '../../../preview/scenarios/builders';
import { createHolidayPlan } from '../../../test/support/planFixtures';
import {
  deleteCustomHoliday,
  getChristmas,
  getHoliday,
  reorderHolidays,
  saveCustomHoliday,
} from './holidayListEdits';

const plan = createHolidayPlan([
  createCustomHoliday('Birthday', []),
  createHoliday('christmas', []),
  createHoliday('summer', []),
]);

function listIds({ holidays }) {
  return holidays.map(({ id }) => id);
}

test('adds a custom holiday after the custom ones and above the built-in ones', () => {
  const updated = saveCustomHoliday(plan, { ...createCustomHoliday('', []), id: 'eid' }, 'Eid');
  expect(listIds(updated)).toEqual(['Birthday', 'eid', 'christmas', 'summer']);
});

test('renames a custom holiday that the plan has', () => {
  const { holidays } = saveCustomHoliday(plan, plan.holidays[0], 'Party');
  expect(holidays.map(({ name }) => name)).toEqual(['Party', null, null]);
});

test('does not name a built-in holiday', () => {
  expect(saveCustomHoliday(plan, plan.holidays[1], 'Christmas')).toBe(plan);
});

test('deletes a custom holiday', () => {
  expect(listIds(deleteCustomHoliday(plan, 'Birthday'))).toEqual(['christmas', 'summer']);
});

test('refuses to delete a built-in holiday', () => {
  expect(() => deleteCustomHoliday(plan, 'summer')).toThrow('built-in kind summer');
});

test('reorders the holidays', () => {
  const holidayIds = ['summer', 'Birthday', 'christmas'];
  expect(listIds(reorderHolidays(plan, holidayIds))).toEqual(holidayIds);
});

test('returns the same plan for the same order', () => {
  expect(reorderHolidays(plan, ['Birthday', 'christmas', 'summer'])).toBe(plan);
});

test('getHoliday throws for an unknown holidayId', () => {
  expect(() => getHoliday(plan, 'missing')).toThrow('holidayId missing is not in plan');
});

test('getChristmas finds the holiday by its kind', () => {
  expect(getChristmas(plan).id).toBe('christmas');
});

test('getChristmas throws for a plan without it', () => {
  expect(() => getChristmas(createHolidayPlan([]))).toThrow('has no holiday of kind christmas');
});
