import type { DateRange } from '../dates/types';
import { resolveDays } from './resolveDays';
import type { ResolvedDay, Rotation } from './types';

/** The days that `rotations` give without holidays, visits or deviations. */
export function resolveRotationDays(rotations: Rotation[], range: DateRange): ResolvedDay[] {
  return resolveDays({ rotations, holidays: [], visitRules: [] }, [], range);
}
