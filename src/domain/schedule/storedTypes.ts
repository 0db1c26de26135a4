import type { Timestamp } from '../dates/types';
import type { Stored } from '../family/types';
import type { Deviation, Holiday, HolidayPeriod, HolidayRule, Rotation, VisitRule } from './types';

export type StoredRotation = Stored<Rotation>;
export type StoredHolidayRule = Stored<HolidayRule>;
export type StoredHolidayPeriod = Stored<HolidayPeriod>;
export type StoredVisitRule = Stored<VisitRule>;
export type StoredDeviation = Stored<Deviation & { childId: string }>;

export type StoredHoliday = Pick<Holiday, 'kind' | 'name'> & {
  id: string;
  rules: StoredHolidayRule[];
  periods: StoredHolidayPeriod[];
};

/** `rotations` is sorted by `validFrom`, null first. The other arrays keep their saved order. */
export type StoredPlan = {
  id: string;
  createdAt: Timestamp;
  rotations: StoredRotation[];
  holidays: StoredHoliday[];
  visitRules: StoredVisitRule[];
};
