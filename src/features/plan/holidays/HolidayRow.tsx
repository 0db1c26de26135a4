import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ParentChip } from '../../../components/ParentChip';
import { useParentLabels } from '../../../components/ParentsProvider';
import { addDays } from '../../../domain/dates/localDate';
import { listEffectiveParts } from '../../../domain/holidays/listEffectiveParts';
import {
  listHolidayOccurrences,
  type HolidayOccurrence,
} from '../../../domain/schedule/listHolidayOccurrences';
import type { StoredHoliday } from '../../../domain/schedule/storedTypes';
import type { Holiday, Rotation } from '../../../domain/schedule/types';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import type { IconGlyph } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { joinDetails, joinLabels } from '../../../ui/joinTexts';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Row';
import { describeWeeks } from './describeRule';

const MAX_LISTED_OCCURRENCES = 3;

function isSetUp(holiday: Holiday): boolean {
  return holiday.rules.length > 0 || holiday.periods.length > 0;
}

function describeOccurrence(occurrence: HolidayOccurrence, localization: Localization): string {
  const { origin, visitTimes } = occurrence;
  const dateRule = origin.type === 'rule' ? origin.rule.dateRule : null;
  // The night before a Monday holiday would otherwise read as a wrong date for that holiday.
  if (
    dateRule?.type === 'nth_weekday' &&
    dateRule.startOffsetDays === -1 &&
    dateRule.endOffsetDays === -1
  ) {
    const date = localization.formatDate(addDays(occurrence.endDate, 1), 'dayMonthShort');
    return localization.t('holidays.summary.nightBefore', { date });
  }
  return joinDetails(
    dateRule?.type === 'iso_weeks' && describeWeeks(dateRule, localization),
    localization.formatDateRange(occurrence, 'dayMonthShort'),
    visitTimes && localization.formatTimeRange(visitTimes),
  );
}

function describeOccurrences(occurrences: HolidayOccurrence[], localization: Localization): string {
  const [first, second] = occurrences;
  if (first && !second) return describeOccurrence(first, localization);
  if (occurrences.length > MAX_LISTED_OCCURRENCES) {
    return localization.t('holidays.summary.blocks', { count: occurrences.length });
  }
  return occurrences
    .map((range) => localization.formatDateRange(range, 'dayMonthShort'))
    .join('\n');
}

function describeYearWithoutDates(holiday: Holiday, year: number, { t }: Localization): string {
  if (!isSetUp(holiday)) return t('holidays.list.notSetUp');
  const laterStarts = holiday.rules.flatMap(({ firstYear }) =>
    firstYear !== null && firstYear > year ? [firstYear] : [],
  );
  if (laterStarts.length === 0) return t('holidays.list.noDates');
  return t('holidays.list.startsIn', { year: Math.min(...laterStarts) });
}

type HolidayRowProps = {
  holiday: StoredHoliday;
  icon: IconGlyph;
  year: number;
  rotations: Rotation[];
};

/** Labeled "Winter break, Week 8 · 22–28 Feb, Sam". A built-in holiday that is not set up opens its form. */
export function HolidayRow({ holiday, icon, year, rotations }: HolidayRowProps): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  const navigation = useNavigation();
  const occurrences = listHolidayOccurrences(holiday, year, rotations);
  const parents = [...new Set(listEffectiveParts(occurrences).map((part) => part.parent))];
  const title = localization.getHolidayName(holiday);
  const subtitle =
    occurrences.length > 0
      ? describeOccurrences(occurrences, localization)
      : describeYearWithoutDates(holiday, year, localization);

  function openHoliday(): void {
    const hasDetail = isSetUp(holiday) || holiday.kind === 'custom';
    navigation.navigate(hasDetail ? 'Holiday' : 'HolidayRuleForm', { holidayId: holiday.id, year });
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      label={joinLabels(title, ...subtitle.split('\n'), ...parents.map((slot) => names[slot]))}
      trailing={
        <Row aria-hidden flexShrink={1} flexWrap="wrap" gap="xs" paddingVertical="xxs">
          {parents.map((slot) => (
            <ParentChip key={slot} slot={slot} maxNameLength={9} />
          ))}
        </Row>
      }
      onPress={openHoliday}
    />
  );
}
