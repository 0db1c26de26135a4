import { createStored } from '../../src/domain/family/stored';
import type { WriteContext } from '../../src/domain/family/types';
import { createPlan } from '../../src/domain/schedule/createPlan';
import type { StoredPlan } from '../../src/domain/schedule/storedTypes';
import type { Plan, Rotation, VisitRule } from '../../src/domain/schedule/types';

/** A has 4 to 10 January and 1 to 7 March 2027. */
export const ONE_WEEK_ROTATION = {
  type: 'one_week',
  startDate: '2027-01-04',
  startParent: 'A',
  handoverWeekday: 1,
  validFrom: null,
  handoverTime: null,
} satisfies Rotation;

export const WEDNESDAY_VISIT: VisitRule = {
  parent: 'B',
  startDate: '2027-01-06',
  endDate: null,
  intervalWeeks: 1,
  startTime: '17:00',
  endTime: '19:00',
};

/** Ids are `new-1`, `new-2` and so on. */
export function createContextOn(date: string): WriteContext {
  let idCount = 0;
  return { timestamp: `${date}T09:00:00+01:00`, createId: () => `new-${++idCount}` };
}

/** Row ids are `rotation-0`, `visit-0` and so on. */
export function createPlanWithRows(
  { rotations = [ONE_WEEK_ROTATION], visitRules = [] }: Partial<Omit<Plan, 'holidays'>> = {},
  createdDate = '2027-01-04',
): StoredPlan {
  const context = createContextOn(createdDate);
  return {
    ...createPlan(null, context),
    rotations: rotations.map((row, index) => ({
      ...createStored(row, context),
      id: `rotation-${index}`,
    })),
    visitRules: visitRules.map((row, index) => ({
      ...createStored(row, context),
      id: `visit-${index}`,
    })),
  };
}
