import type { ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import { findRuns } from '../../../domain/calendar/findRuns';
import { listWeekdays } from '../../../domain/dates/weeks';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { getCyclePattern, getFirstWeekday } from '../../../domain/rotation/cycleOperations';
import type { RotationCycle } from '../../../domain/schedule/types';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { createStylesHook } from '../../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../../ui/fonts';
import { WEEKEND_ORDINALS } from './weekendOrdinals';

const MAX_LETTER_COUNT = 14;
const WEEK_GAP = 4;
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
  text: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, color: colors.onParent },
  A: { backgroundColor: colors.parentA },
  B: { backgroundColor: colors.parentB },
}));

type Segment = { parent: ParentSlot; text: string; style?: ViewStyle };

/** A segment for each weekend of a month, each night of a short cycle or each stay of a long one. */
function listSegments(cycle: RotationCycle, { t, formatWeekday }: Localization): Segment[] {
  const pattern = getCyclePattern(cycle);
  if (cycle.type === 'monthly_weekends') {
    // Index 1 and index 8 are the Saturday nights of the pattern's two weeks.
    return WEEKEND_ORDINALS.map(({ ordinal, labelKey }) => ({
      parent: pattern[cycle.weekendOrdinals.includes(ordinal) ? 1 : 8] ?? 'A',
      text: t(labelKey),
    }));
  }
  if (pattern.length <= MAX_LETTER_COUNT) {
    const weekdays = listWeekdays(getFirstWeekday(cycle));
    return pattern.map((parent, index) => ({
      parent,
      text: formatWeekday(weekdays[index % 7] ?? 1, 'narrow'),
      style: { marginLeft: index === 7 ? WEEK_GAP : 0 },
    }));
  }
  return findRuns(pattern, (parent) => parent).map(({ value: parent, length }) => ({
    parent,
    text:
      length / pattern.length >= MIN_LABELED_FRACTION ? t('common.nights', { count: length }) : '',
    style: { flex: length },
  }));
}

/** Decorative: the card around it has the name and the shares as text. */
export function NightStrip({ cycle }: { cycle: RotationCycle }): ReactElement {
  const styles = useStyles();
  const segments = listSegments(cycle, useLocalization());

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
