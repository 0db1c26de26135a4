import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { MonthRow } from '../../domain/calendar/buildMonthLayout';
import { findColumnSpans, positionRowLabels } from '../../domain/calendar/positionRowLabels';
import { containsDate } from '../../domain/dates/dateRange';
import type { DateRange } from '../../domain/dates/types';
import type { GridLabels } from './createGridLabels';
import { getSpanPosition, MAX_GRID_FONT_SCALE, type GridStyles } from './useGridStyles';

export type RowBackgroundProps = {
  row: MonthRow;
  styles: GridStyles;
  backdrop: 'background' | 'surface';
  hasHolidayPills: boolean;
  selectedRange: DateRange | null | undefined;
  labels: GridLabels;
};

/** A row's week number, bands and labels. Hidden from screen readers, which read the cells. */
export function RowBackground({
  row,
  styles,
  backdrop,
  hasHolidayPills,
  selectedRange,
  labels,
}: RowBackgroundProps): ReactElement {
  const { names: bandNames, pills } = positionRowLabels(row, hasHolidayPills);
  const fadedSpans = findColumnSpans(row, (cell) => !cell.isInMonth);
  const selectedSpans = selectedRange
    ? findColumnSpans(row, (cell) => containsDate(selectedRange, cell.day.date))
    : [];
  // The selection's outline runs between two columns, and would cross a wider name.
  const names =
    selectedSpans.length > 0 ? bandNames.map((name) => ({ ...name, columnCount: 1 })) : bandNames;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Text allowFontScaling={false} style={styles.weekNumber}>
        {row.weekNumber}
      </Text>
      {row.bands.map((band, index) => (
        <View
          key={index}
          testID={`band-${row.cells[band.startColumn]?.day.date}`}
          style={[
            styles.band,
            styles[band.parent ?? 'unassigned'],
            band.isStayStart && styles.stayStart,
            band.isStayEnd && styles.stayEnd,
            getSpanPosition(band),
          ]}
        />
      ))}
      {fadedSpans.map((span, index) => (
        <View key={index} style={[styles.fade, styles[backdrop], getSpanPosition(span)]} />
      ))}
      {names.map((name, index) => (
        <Text
          key={index}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[
            styles.name,
            name.columnCount === 1 && styles.nameInOneColumn,
            name.isAbovePill && styles.nameAbovePill,
            getSpanPosition(name),
          ]}
        >
          {labels.getBandName(name.parent, name.columnCount)}
        </Text>
      ))}
      {pills.map((pill, index) => (
        <Text
          key={index}
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.pill,
            pill.columnCount === 1 && styles.pillInOneColumn,
            getSpanPosition(pill),
          ]}
        >
          {labels.getHolidayName(pill.holiday)}
        </Text>
      ))}
      {selectedSpans.map((span, index) => (
        <View key={index} style={[styles.selection, getSpanPosition(span)]} />
      ))}
    </View>
  );
}
