import { useState } from 'react';
import { usePlanWrite } from '../../../components/usePlanWrite';
import { getHoliday } from '../../../domain/plan/holidayListEdits';
import type { StoredHoliday, StoredPlan } from '../../../domain/schedule/storedTypes';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';

type HolidayPlan = { plan: StoredPlan; writePlan: ReturnType<typeof usePlanWrite> };

/** The selected child's plan, and the function that edits it. */
export function useHolidayPlan(): HolidayPlan {
  const { planId } = useRequiredChild();
  return { plan: usePlan(planId), writePlan: usePlanWrite(planId) };
}

/** Falls back on the holiday as first read, because a deleted one renders while its screen closes. */
export function useHoliday(plan: StoredPlan, holidayId: string): StoredHoliday {
  const [initialHoliday] = useState(() => getHoliday(plan, holidayId));
  return plan.holidays.find(({ id }) => id === holidayId) ?? initialHoliday;
}
