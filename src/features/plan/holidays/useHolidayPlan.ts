import { useState } from 'react';
import { usePlanWrite } from '../../../components/usePlanWrite';
import { getHoliday } from '../../../domain/plan/holidayListEdits';
import type { StoredHoliday, StoredPlan } from '../../../domain/schedule/storedTypes';
import { useServices } from '../../../services';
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

/** The holiday as it was when a form opened. Without `holidayId`, a custom one that is not stored yet. */
export function useFormHoliday(
  plan: StoredPlan,
  { holidayId, name = '' }: { holidayId?: string; name?: string },
): StoredHoliday {
  const { createId } = useServices();
  const [holiday] = useState<StoredHoliday>(() =>
    holidayId
      ? getHoliday(plan, holidayId)
      : { id: createId(), kind: 'custom', name, rules: [], periods: [] },
  );
  return holiday;
}
