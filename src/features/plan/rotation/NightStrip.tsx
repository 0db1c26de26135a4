import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { findRuns } from '../../../domain/calendar/findRuns';
import { listWeekdays } from '../../../domain/dates/weeks';
import { getCyclePattern, getFirstWeekday } from '../../../domain/rotation/cycleOperations';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { createStylesHook } from '../../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../../ui/fonts';

const MAX_LETTER_COUNT = 14;
/** A stay is labeled when it fills this fraction of the strip. */
const MIN_LABELED_FRACTION = 0.24;

const useStyles = createStylesHook(({ colors, borderRadii }) => ({
  strip: { flexDirection: 'row' as const, gap: 2 },
  segment: {
    flex: 1,
    height: 24,
    borderRadius: borderRadii.small,
    alignItems: 'center' as const,
    justifyContent: 'center' as const,
  },
  weekStart: { marginLeft: 4 },
  text: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, color: colors.onParent },
  A: { backgroundColor: colors.parentA },
  B: { backgroundColor: colors.parentB },
}));

/** Decorative: one cell a night for a cycle of up to two weeks, else one band a stay. */
export function NightStrip({ cycle }: { cycle: RotationCycle }): ReactElement {
  const { t, formatWeekday } = useLocalization();
  const styles = useStyles();
  const pattern = getCyclePattern(cycle);
  const weekdays = listWeekdays(getFirstWeekday(cycle));

  const segments =
    pattern.length <= MAX_LETTER_COUNT
      ? pattern.map((parent, index) => ({
          parent,
          style: index === 7 && styles.weekStart,
          text: formatWeekday(weekdays[index % 7] ?? 1, 'narrow'),
        }))
      : findRuns(pattern, (parent) => parent).map(({ value: parent, length }) => ({
          parent,
          style: { flex: length },
          text:
            length / pattern.length >= MIN_LABELED_FRACTION
              ? t('common.nights', { count: length })
              : '',
        }));

  return (
    <View aria-hidden style={styles.strip}>
      {segments.map(({ parent, style, text }, index) => (
        <View key={index} style={[styles.segment, styles[parent], style]}>
          <Text allowFontScaling={false} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
