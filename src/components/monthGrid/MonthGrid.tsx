import { memo, useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MonthLayout } from '../../domain/calendar/buildMonthLayout';
import { containsDate } from '../../domain/dates/dateRange';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useParentLabels } from '../ParentsProvider';
import { createGridLabels } from './createGridLabels';
import { DayCell } from './DayCell';
import { RowBackground } from './RowBackground';
import { MAX_GRID_FONT_SCALE, useGridStyles } from './useGridStyles';

/** The height of the rows together, the same for months of 4, 5 and 6 rows. */
const FULL_HEIGHT = 440;
const COMPACT_HEIGHT = 320;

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
  const labels = useMemo(() => createGridLabels(localization, names), [localization, names]);

  function getIsSelected(date: LocalDate): boolean | undefined {
    if (selectedRange === undefined) return undefined;
    return selectedRange !== null && containsDate(selectedRange, date);
  }

  // Index keys let a change of month update the rows and cells instead of mounting new ones.
  return (
    <View>
      <View aria-hidden style={styles.header}>
        {labels.weekdayNames.map((weekdayName) => (
          <Text
            key={weekdayName}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {weekdayName}
          </Text>
        ))}
      </View>
      <View style={[styles.rows, { height: isCompact ? COMPACT_HEIGHT : FULL_HEIGHT }]}>
        {layout.rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <RowBackground
              row={row}
              styles={styles}
              backdrop={backdrop}
              hasHolidayPills={!isCompact}
              selectedRange={selectedRange}
              labels={labels}
            />
            {row.cells.map((cell, columnIndex) => {
              const noteCount = noteCounts?.get(cell.day.date) ?? 0;
              const isToday = cell.day.date === today;
              return (
                <DayCell
                  key={columnIndex}
                  cell={cell}
                  label={labels.describeDay(cell.day, noteCount, isToday)}
                  isToday={isToday}
                  hasNotes={noteCount > 0}
                  isSelected={getIsSelected(cell.day.date)}
                  styles={styles}
                  onPress={onDayPress}
                />
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
});
