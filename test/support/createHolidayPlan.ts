import { createHoliday } from '../../preview/scenarios/builders';
import { toStoredPlan } from '../../preview/scenarios/toFamilyData';
import { getHoliday } from '../../src/domain/plan/holidayListEdits';
import type { StoredPlan } from '../../src/domain/schedule/storedTypes';
import type { Holiday, HolidayRule } from '../../src/domain/schedule/types';
import { createContextOn, ONE_WEEK_ROTATION } from './planFixtures';

/** One week each, with `holidays` only. A holiday's id is its name, or else its kind. */
export function createHolidayPlan(holidays: Holiday[], createdDate = '2020-01-01'): StoredPlan {
  const plan = toStoredPlan(
    { rotations: [ONE_WEEK_ROTATION], holidays },
    createContextOn(createdDate),
  );
  const listedHolidays = plan.holidays.slice(0, holidays.length);
  return {
    ...plan,
    holidays: listedHolidays.map((holiday) => ({ ...holiday, id: holiday.name ?? holiday.kind })),
  };
}

export function createWinterPlan(rules: HolidayRule[], createdDate?: string): StoredPlan {
  return createHolidayPlan([createHoliday('winter', rules)], createdDate);
}

/** `[firstYear, lastYear, assignment]` for each rule of the winter holiday. */
export function listWinterVersions(plan: StoredPlan): unknown[] {
  return getHoliday(plan, 'winter').rules.map((rule) => [
    rule.firstYear,
    rule.lastYear,
    rule.assignment,
  ]);
}
