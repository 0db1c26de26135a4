import { toStoredPlan } from '../../preview/scenarios/toFamilyData';
import type { StoredPlan } from '../../src/domain/schedule/storedTypes';
import type { Holiday } from '../../src/domain/schedule/types';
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
