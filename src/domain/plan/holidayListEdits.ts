import isEqual from 'fast-deep-equal';
import type { StoredHoliday, StoredPlan } from '../schedule/storedTypes';

export function getHoliday(plan: StoredPlan, holidayId: string): StoredHoliday {
  const holiday = plan.holidays.find(({ id }) => id === holidayId);
  if (!holiday) throw new Error(`holidayId ${holidayId} is not in plan ${plan.id}`);
  return holiday;
}

/** Returns `plan` itself when `changes` equal the holiday's current values. */
export function updateHoliday(
  plan: StoredPlan,
  holidayId: string,
  changes: Partial<Pick<StoredHoliday, 'name' | 'rules' | 'periods'>>,
): StoredPlan {
  const current = getHoliday(plan, holidayId);
  const updated = { ...current, ...changes };
  if (isEqual(updated, current)) return plan;
  return { ...plan, holidays: plan.holidays.map((row) => (row === current ? updated : row)) };
}

/**
 * Renames a custom `holiday`, or adds it above the built-in ones when `plan` lacks it. A built-in
 * holiday has no stored name and is left as it is.
 */
export function saveCustomHoliday(
  plan: StoredPlan,
  holiday: StoredHoliday,
  name: string,
): StoredPlan {
  if (holiday.kind !== 'custom') return plan;
  if (plan.holidays.some(({ id }) => id === holiday.id)) {
    return updateHoliday(plan, holiday.id, { name });
  }
  const holidays = [...plan.holidays];
  const insertIndex = holidays.findIndex(({ kind }) => kind !== 'custom');
  holidays.splice(insertIndex, 0, { ...holiday, name });
  return { ...plan, holidays };
}

export function deleteCustomHoliday(plan: StoredPlan, holidayId: string): StoredPlan {
  const { kind } = getHoliday(plan, holidayId);
  if (kind !== 'custom') throw new Error(`holidayId ${holidayId} has the built-in kind ${kind}`);
  return { ...plan, holidays: plan.holidays.filter(({ id }) => id !== holidayId) };
}

/** `holidayIds` lists each of the plan's holidays once. Returns `plan` itself for the same order. */
export function reorderHolidays(plan: StoredPlan, holidayIds: string[]): StoredPlan {
  const holidays = [...plan.holidays].sort(
    (first, second) => holidayIds.indexOf(first.id) - holidayIds.indexOf(second.id),
  );
  return isEqual(holidays, plan.holidays) ? plan : { ...plan, holidays };
}

export function getChristmas(plan: StoredPlan): StoredHoliday {
  const christmas = plan.holidays.find(({ kind }) => kind === 'christmas');
  if (!christmas) throw new Error(`plan ${plan.id} has no holiday of kind christmas`);
  return christmas;
}
