import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MonthLayout } from '../../../domain/calendar/buildMonthLayout';
import { getDateParts } from '../../../domain/dates/epochDay';
import { getYearMonth } from '../../../domain/dates/months';
import type { LocalDate } from '../../../domain/dates/types';
import { LIGHT_COLORS } from '../../../ui/colors';
import { createStylesHook } from '../../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../../ui/fonts';
import { useTheme } from '../../../ui/theme';
import { BAND_HEIGHT, buildMiniMonthPaths, COLUMN_WIDTH, ROW_HEIGHT } from './buildMiniMonthPaths';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    month: { width: '30.5%' },
    pressed: { width: '30.5%', opacity: 0.6 },
    title: {
      marginBottom: 2,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 13,
      lineHeight: 18,
      color: colors.text,
    },
    days: { flexDirection: 'row' },
    numbers: {
      flex: 1,
      textAlign: 'center',
      fontFamily: FONT_FAMILIES.medium,
      fontSize: 9,
      lineHeight: ROW_HEIGHT,
      color: colors.onParent,
    },
    today: {
      position: 'absolute',
      width: `${100 / 7}%`,
      borderRadius: 5,
      // The outline separates the mark from a dark background.
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.text,
      overflow: 'hidden',
      backgroundColor: colors.onParent,
      fontFamily: FONT_FAMILIES.bold,
      lineHeight: BAND_HEIGHT,
      color: LIGHT_COLORS.surface,
    },
  }),
);

/** One line for each row. A no-break space keeps the line of a neighboring month's date. */
function joinColumnNumbers(layout: MonthLayout, columnIndex: number): string {
  return layout.rows
    .map(({ cells }) => cells[columnIndex])
    .map((cell) => (cell?.isInMonth ? cell.dayOfMonth : '\u00A0'))
    .join('\n');
}

function TodayMark({ layout, today }: { layout: MonthLayout; today: LocalDate }): ReactElement {
  const styles = useStyles();
  const cellIndex = layout.rows
    .flatMap((row) => row.cells)
    .findIndex(({ day }) => day.date === today);
  const top = Math.floor(cellIndex / 7) * ROW_HEIGHT + (ROW_HEIGHT - BAND_HEIGHT) / 2;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.numbers, styles.today, { top, left: `${((cellIndex % 7) * 100) / 7}%` }]}
    >
      {getDateParts(today).day}
    </Text>
  );
}

type MiniMonthProps = {
  layout: MonthLayout;
  title: string;
  label: string;
  today: LocalDate;
  onPress: () => void;
};

/** Twelve of these mount at once, so the numbers are one text for each column, not for each day. */
export function MiniMonth({ layout, title, label, today, onPress }: MiniMonthProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const paths = buildMiniMonthPaths(layout);
  const height = layout.rows.length * ROW_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => (pressed ? styles.pressed : styles.month)}
    >
      <Text numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <View aria-hidden style={styles.days}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${7 * COLUMN_WIDTH} ${height}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={paths.A} fill={colors.parentA} />
          <Path d={paths.B} fill={colors.parentB} />
          {paths.holidays !== '' && (
            <Path d={paths.holidays} stroke={colors.onParent} strokeLinecap="round" />
          )}
        </Svg>
        {COLUMN_INDEXES.map((columnIndex) => (
          <Text key={columnIndex} allowFontScaling={false} style={styles.numbers}>
            {joinColumnNumbers(layout, columnIndex)}
          </Text>
        ))}
        {getYearMonth(today) === layout.month && <TodayMark layout={layout} today={today} />}
      </View>
    </Pressable>
  );
}
