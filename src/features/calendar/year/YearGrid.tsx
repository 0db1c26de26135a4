import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import { buildMonthLayout, type MonthLayout } from '../../../domain/calendar/buildMonthLayout';
import { createYearMonth, listMonths } from '../../../domain/dates/months';
import type { LocalDate, YearMonth } from '../../../domain/dates/types';
import type { DayResolver } from '../../../domain/schedule/types';
import { countNights, type ParentCounts } from '../../../domain/totals/countNights';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { joinLabels } from '../../../ui/joinTexts';
import { describeParentNights } from '../describeParentNights';
import { MiniMonth } from './MiniMonth';

type YearGridProps = {
  year: number;
  today: LocalDate;
  resolveRange: DayResolver;
  onMonthPress: (month: YearMonth) => void;
};

function countMonthNights(layout: MonthLayout): ParentCounts {
  const cells = layout.rows.flatMap((row) => row.cells).filter((cell) => cell.isInMonth);
  return countNights(cells.map((cell) => cell.day)).effective;
}

export function YearGrid({ year, today, resolveRange, onMonthPress }: YearGridProps): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  return (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" rowGap="m">
      {listMonths(createYearMonth(year, 1), createYearMonth(year, 12)).map((month, index) => {
        const layout = buildMonthLayout(month, localization.firstWeekday, resolveRange);
        const title = capitalizeText(localization.formatMonthName(index + 1, 'long'));
        const nightsText = describeParentNights(localization, names, countMonthNights(layout));
        return (
          <MiniMonth
            key={index}
            layout={layout}
            title={title}
            label={joinLabels(`${title} ${year}`, nightsText)}
            today={today}
            onPress={() => onMonthPress(month)}
          />
        );
      })}
    </Box>
  );
}
