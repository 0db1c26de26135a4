import type { DateRange } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import type { ResolvedDay } from '../schedule/types';

/** Consecutive nights with one effective parent. `endDate` is the last night. */
export type Stay = DateRange & { parent: ParentSlot; nightCount: number };

/** The stays of the consecutive `days`, clipped to them. Dates without a parent are in no stay. */
export function listStays(days: ResolvedDay[]): Stay[] {
  const stays: Stay[] = [];
  let openStay: Stay | null = null;
  for (const { date, effectiveParent: parent } of days) {
    if (parent === null) {
      openStay = null;
    } else if (openStay !== null && openStay.parent === parent) {
      openStay.endDate = date;
      openStay.nightCount += 1;
    } else {
      openStay = { parent, startDate: date, endDate: date, nightCount: 1 };
      stays.push(openStay);
    }
  }
  return stays;
}
