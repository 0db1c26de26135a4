import type { ReactElement } from 'react';
import { findHolidayOverlaps } from '../../../domain/holidays/findHolidayOverlaps';
import { findUnplannedChristmasYear } from '../../../domain/holidays/findUnplannedChristmasYear';
import { getChristmas } from '../../../domain/plan/holidayListEdits';
import type { StoredPlan } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { Banner } from '../../../ui/Banner';
import { Box } from '../../../ui/Box';

/** The overlaps of `year`, and an upcoming Christmas that has no dates. */
export function HolidayNotices({
  plan,
  year,
}: {
  plan: StoredPlan;
  year: number;
}): ReactElement | null {
  const { t, formatDateRange, getHolidayName } = useLocalization();
  const christmasYear = findUnplannedChristmasYear(getChristmas(plan), useToday());
  const overlapMessages = findHolidayOverlaps(plan, year).map((overlap) =>
    t('holidays.list.overlap', {
      winner: getHolidayName(overlap.winningHoliday),
      other: getHolidayName(overlap.overriddenHoliday),
      dates: formatDateRange(overlap, 'dayMonth'),
    }),
  );
  if (overlapMessages.length === 0 && christmasYear === null) return null;
  return (
    <Box gap="s">
      {[...new Set(overlapMessages)].map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {christmasYear !== null && (
        <Banner
          tone="info"
          message={t('holidays.list.christmasUnplanned', { year: christmasYear })}
        />
      )}
    </Box>
  );
}
