import { StyleSheet } from 'react-native';
import type { ColumnSpan } from '../../domain/calendar/buildMonthLayout';
import { FADED_PARENT_OPACITY, LIGHT_COLORS } from '../../ui/colors';
import { createStylesHook } from '../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../ui/fonts';

/** The cells have a fixed size, so their text grows little. Day detail scales fully. */
export const MAX_GRID_FONT_SCALE = 1.15;

const BAND_GAP = 1.5;
const NUMBER_SIZE = 26;
const PILL_HEIGHT = 15;
/** Keeps a pill inside a band's rounded corner. */
const PILL_INSET = 5;
const WEEK_NUMBER_WIDTH = 20;

type Percentage = `${number}%`;

export function getSpanPosition(span: ColumnSpan): { left: Percentage; right: Percentage } {
  const columnsAfter = 7 - span.startColumn - span.columnCount;
  return { left: `${(span.startColumn * 100) / 7}%`, right: `${(columnsAfter * 100) / 7}%` };
}

// Plain styles: a Restyle `Box` in each of 42 cells doubles the grid's mount time.
export const useGridStyles = createStylesHook(({ colors, borderRadii: { band } }) =>
  StyleSheet.create({
    rows: { gap: 4 },
    row: { flex: 1, flexDirection: 'row', marginLeft: WEEK_NUMBER_WIDTH },
    header: { flexDirection: 'row', paddingLeft: WEEK_NUMBER_WIDTH, paddingBottom: 6 },
    weekday: {
      flex: 1,
      textAlign: 'center',
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 12,
      color: colors.textMuted,
    },
    weekNumber: {
      position: 'absolute',
      left: -WEEK_NUMBER_WIDTH,
      width: WEEK_NUMBER_WIDTH,
      paddingTop: 9,
      paddingRight: 6,
      textAlign: 'center',
      fontFamily: FONT_FAMILIES.medium,
      fontSize: 10.5,
      color: colors.textMuted,
    },
    band: { position: 'absolute', top: 0, bottom: 0, borderRadius: 3 },
    A: { backgroundColor: colors.parentA },
    B: { backgroundColor: colors.parentB },
    unassigned: { backgroundColor: colors.surfaceMuted },
    stayStart: { marginLeft: BAND_GAP, borderTopLeftRadius: band, borderBottomLeftRadius: band },
    stayEnd: { marginRight: BAND_GAP, borderTopRightRadius: band, borderBottomRightRadius: band },
    fade: { position: 'absolute', top: 0, bottom: 0, opacity: 1 - FADED_PARENT_OPACITY },
    background: { backgroundColor: colors.background },
    surface: { backgroundColor: colors.surface },
    name: {
      position: 'absolute',
      bottom: 6,
      paddingLeft: 10,
      fontFamily: FONT_FAMILIES.medium,
      fontSize: 11.5,
      lineHeight: 14,
      color: colors.onParent,
    },
    nameInOneColumn: { paddingLeft: 0, textAlign: 'center' },
    nameAbovePill: { bottom: PILL_INSET + PILL_HEIGHT + 1 },
    pill: {
      position: 'absolute',
      bottom: PILL_INSET,
      marginHorizontal: PILL_INSET,
      paddingHorizontal: 5,
      borderRadius: PILL_HEIGHT / 2,
      overflow: 'hidden',
      backgroundColor: LIGHT_COLORS.surface,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 10.5,
      lineHeight: PILL_HEIGHT,
      color: colors.onParent,
    },
    pillInOneColumn: { paddingHorizontal: 1, textAlign: 'center', fontSize: 10 },
    selection: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: band,
      borderWidth: 2.5,
      borderColor: colors.onParent,
      // The ink border shows on a parent color, and this ring on a dark background.
      boxShadow: `0 0 0 1.5px ${LIGHT_COLORS.surface}`,
    },
    cell: { flex: 1, alignItems: 'center', paddingTop: 3, borderRadius: band },
    pressedCell: { backgroundColor: colors.pressedOverlay },
    number: {
      minWidth: NUMBER_SIZE,
      textAlign: 'center',
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 16,
      lineHeight: NUMBER_SIZE,
      fontVariant: ['tabular-nums'],
      color: colors.onParent,
    },
    numberUnassigned: { color: colors.text },
    numberFaded: { color: colors.onFadedParent, fontFamily: FONT_FAMILIES.medium },
    numberToday: {
      paddingHorizontal: 3,
      borderRadius: NUMBER_SIZE,
      overflow: 'hidden',
      backgroundColor: colors.onParent,
      color: LIGHT_COLORS.surface,
    },
    numberTodayUnassigned: { backgroundColor: colors.text, color: colors.textInverse },
    marks: { flexDirection: 'row', gap: 2, marginTop: 1 },
    noteMark: { width: 10, height: 3, marginTop: 2.5, borderRadius: 2 },
    deviationMark: { position: 'absolute', top: 5, right: 6, width: 6, height: 6, borderRadius: 3 },
    visitMark: {
      width: 16,
      height: 8,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: colors.onParent,
    },
    markOnParent: { backgroundColor: colors.onParent },
    markOnBackground: { backgroundColor: colors.onFadedParent },
  }),
);

export type GridStyles = ReturnType<typeof useGridStyles>;
