import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { MonthCell } from '../../domain/calendar/buildMonthLayout';
import { isSupportedDate } from '../../domain/dates/localDate';
import type { LocalDate } from '../../domain/dates/types';
import { MAX_GRID_FONT_SCALE, type GridStyles } from './useGridStyles';

type DayCellProps = {
  cell: MonthCell;
  label: string;
  isToday: boolean;
  hasNotes: boolean;
  /** Undefined outside a picker. */
  isSelected: boolean | undefined;
  styles: GridStyles;
  onPress: ((date: LocalDate) => void) | undefined;
};

export function DayCell({
  cell,
  label,
  isToday,
  hasNotes,
  isSelected,
  styles,
  onPress,
}: DayCellProps): ReactElement {
  const { day, dayOfMonth, isInMonth } = cell;
  const isOnParentColor = isInMonth && day.effectiveParent !== null;
  const markColor = isOnParentColor ? styles.markOnParent : styles.markOnBackground;
  const noteMark = hasNotes && <View style={[styles.noteMark, markColor]} />;

  const content = (
    <>
      <Text
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[
          styles.number,
          !isOnParentColor && (isInMonth ? styles.numberUnassigned : styles.numberFaded),
          isToday && styles.numberToday,
          isToday && !isOnParentColor && styles.numberTodayUnassigned,
        ]}
      >
        {dayOfMonth}
      </Text>
      {day.isDeviation && (
        <View testID="deviation-mark" style={[styles.deviationMark, markColor]} />
      )}
      {day.visits.length === 0 ? (
        noteMark
      ) : (
        <View style={styles.marks}>
          {noteMark}
          {day.visits.slice(0, 2).map((visit, index) => (
            <View key={index} style={[styles.visitMark, styles[visit.parent]]} />
          ))}
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={!isSupportedDate(day.date)}
      onPress={() => onPress(day.date)}
      style={({ pressed }) => (pressed ? [styles.cell, styles.pressedCell] : styles.cell)}
    >
      {content}
    </Pressable>
  );
}
