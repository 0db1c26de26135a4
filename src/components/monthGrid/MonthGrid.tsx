import { memo, useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MonthLayout } from '../../domain/calendar/buildMonthLayout';
import { containsDate } from '../../domain/dates/dateRange';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import { listWeekdays } from '../../domain/dates/weeks';
import { abbreviateNames } from '../../domain/family/abbreviateNames';
import type { ParentSlot } from '../../domain/family/parentSlot';
import { capitalizeText } from '../../i18n/createFormatter';
import { useLocalization } from '../../i18n/useLocalization';
import { useParentLabels } from '../ParentsProvider';
import { createDayDescriber } from './createDayDescriber';
import { DayCell } from './DayCell';
import { RowBackground } from './RowBackground';
import { MAX_GRID_FONT_SCALE, useGridStyles } from './useGridStyles';

/** The height of the rows together, the same for months of 4, 5 and 6 rows. */
const FULL_HEIGHT = 416;
const COMPACT_HEIGHT = 320;
const NAME_CHARACTERS_PER_COLUMN = 6;

type MonthGridProps = {
  layout: MonthLayout;
  today: LocalDate;
  /** Without it the grid is a read-only preview. */
  onDayPress?: (date: LocalDate) => void;
  noteCounts?: ReadonlyMap<LocalDate, number>;
  /** Makes the grid a picker, whose cells have the role `checkbox`. Null while nothing is selected. */
  selectedRange?: DateRange | null;
  /** Lower rows with no holiday pills, for pickers and previews. */
  isCompact?: boolean;
  /** The color behind the grid, into which the neighboring months fade. */
  backdrop?: 'background' | 'surface';
};

export const MonthGrid = memo(function MonthGrid({
  layout,
  today,
  onDayPress,
  noteCounts,
  selectedRange,
  isCompact = false,
  backdrop = 'background',
}: MonthGridProps): ReactElement {
  const styles = useGridStyles();
  const localization = useLocalization();
  const { names } = useParentLabels();
  const describeDay = useMemo(
    () => createDayDescriber(localization, names, today),
    [localization, names, today],
  );

  function getBandName(slot: ParentSlot, columnCount: number): string {
    return abbreviateNames(names, columnCount * NAME_CHARACTERS_PER_COLUMN - 1)[slot];
  }

  function getIsSelected(date: LocalDate): boolean | undefined {
    if (selectedRange === undefined) return undefined;
    return selectedRange !== null && containsDate(selectedRange, date);
  }

  // Index keys let a change of month update the rows and cells instead of mounting new ones.
  return (
    <View>
      <View aria-hidden style={styles.header}>
        {listWeekdays(localization.firstWeekday).map((weekday) => (
          <Text key={weekday} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.weekday}>
            {capitalizeText(localization.formatWeekday(weekday, 'short')).replace('.', '')}
          </Text>
        ))}
      </View>
      <View style={[styles.rows, { height: isCompact ? COMPACT_HEIGHT : FULL_HEIGHT }]}>
        {layout.rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Text aria-hidden allowFontScaling={false} style={styles.weekNumber}>
              {row.weekNumber}
            </Text>
            <View style={styles.days}>
              <RowBackground
                row={row}
                styles={styles}
                backdrop={backdrop}
                hasHolidayPills={!isCompact}
                selectedRange={selectedRange}
                getBandName={getBandName}
                getHolidayName={localization.getHolidayName}
              />
              {row.cells.map((cell, columnIndex) => {
                const noteCount = noteCounts?.get(cell.day.date) ?? 0;
                return (
                  <DayCell
                    key={columnIndex}
                    cell={cell}
                    label={describeDay(cell.day, noteCount)}
                    isToday={cell.day.date === today}
                    hasNotes={noteCount > 0}
                    isSelected={getIsSelected(cell.day.date)}
                    styles={styles}
                    onPress={onDayPress}
                  />
                );
              })}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
});
