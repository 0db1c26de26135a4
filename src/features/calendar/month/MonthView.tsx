import { useState, type ReactElement } from 'react';
import { MonthPicker } from '../../../components/pickers/MonthPicker';
import { useMonthSteps } from '../../../components/pickers/useMonthSteps';
import { Sheet } from '../../../components/Sheet';
import { getMonthParts } from '../../../domain/dates/months';
import type { YearMonth } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { ScrollBody } from '../../../ui/ScrollBody';
import { CalendarHeader } from '../CalendarHeader';
import type { CalendarView } from '../useCalendarView';
import { HolidayHint } from './HolidayHint';
import { MonthLegend } from './MonthLegend';
import { MonthPager } from './MonthPager';
import { TodayCard } from './TodayCard';

export function MonthView({ child, view }: { child: Child; view: CalendarView }): ReactElement {
  const { t, formatMonth, formatMonthName } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { month, showMonth } = view;
  const { year, month: monthNumber } = getMonthParts(month);
  const monthSteps = useMonthSteps(month, showMonth);

  function pickMonth(pickedMonth: YearMonth): void {
    showMonth(pickedMonth);
    setIsPickerOpen(false);
  }

  return (
    <ScrollBody>
      <Box gap="s">
        <TodayCard child={child} />
        <HolidayHint planId={child.planId} />
        <CalendarHeader
          title={capitalizeText(formatMonthName(monthNumber, 'long'))}
          titleSuffix={String(year)}
          titleAction={{
            label: t('common.picker.chooseMonth', { month: formatMonth(month) }),
            onPress: () => setIsPickerOpen(true),
          }}
          {...monthSteps}
          onTodayPress={view.showToday}
        />
        <MonthPager child={child} month={month} onMonthChange={showMonth} />
        <MonthLegend child={child} month={month} />
      </Box>
      {isPickerOpen && (
        <Sheet title={t('calendar.goToMonth')} onClose={() => setIsPickerOpen(false)}>
          <MonthPicker value={month} onChange={pickMonth} />
        </Sheet>
      )}
    </ScrollBody>
  );
}
