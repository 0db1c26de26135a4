import { useState, type ReactElement } from 'react';
import { useYearSteps } from '../../../components/pickers/useYearSteps';
import { YearPicker } from '../../../components/pickers/YearPicker';
import { Sheet } from '../../../components/Sheet';
import { getYearRange } from '../../../domain/dates/dateRange';
import { getMonthParts } from '../../../domain/dates/months';
import type { Child } from '../../../domain/family/types';
import { countNights } from '../../../domain/totals/countNights';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { Box } from '../../../ui/Box';
import { ScrollBody } from '../../../ui/ScrollBody';
import { CalendarHeader } from '../CalendarHeader';
import { NightShareCard } from '../NightShareCard';
import type { CalendarView } from '../useCalendarView';
import { YearGrid } from './YearGrid';
import { YearLegend } from './YearLegend';

export function YearView({ child, view }: { child: Child; view: CalendarView }): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const resolveRange = useDayResolver(child);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { year } = getMonthParts(view.month);
  const yearSteps = useYearSteps(year, view.showYear);

  function pickYear(pickedYear: number): void {
    view.showYear(pickedYear);
    setIsPickerOpen(false);
  }

  return (
    <ScrollBody>
      <Box>
        <CalendarHeader
          title={String(year)}
          titleAction={{
            label: t('common.picker.chooseYear', { year }),
            onPress: () => setIsPickerOpen(true),
          }}
          {...yearSteps}
          onTodayPress={view.showToday}
        />
        <Box marginTop="s">
          <NightShareCard nights={countNights(resolveRange(getYearRange(year)))} />
        </Box>
        <YearLegend year={year} />
        <YearGrid
          year={year}
          today={today}
          resolveRange={resolveRange}
          onMonthPress={view.showMonth}
        />
      </Box>
      {isPickerOpen && (
        <Sheet title={t('calendar.goToYear')} onClose={() => setIsPickerOpen(false)}>
          <YearPicker value={year} onChange={pickYear} />
        </Sheet>
      )}
    </ScrollBody>
  );
}
