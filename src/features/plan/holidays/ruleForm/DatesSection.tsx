import type { ReactElement } from 'react';
import { DateField } from '../../../../components/pickers/DateField';
import { NightRangeField } from '../../../../components/pickers/NightRangeField';
import { SelectField } from '../../../../components/pickers/SelectField';
import { countDates } from '../../../../domain/dates/dateRange';
import { addDays } from '../../../../domain/dates/localDate';
import type { DateRange } from '../../../../domain/dates/types';
import {
  createDateRule,
  fitDateRule,
  getExampleRange,
  getReferenceDate,
} from '../../../../domain/holidays/fitDateRule';
import type { HolidayDateRule } from '../../../../domain/schedule/types';
import { useLocalization } from '../../../../i18n/useLocalization';
import { useDayResolver } from '../../../../state/useDayResolver';
import { useRequiredChild } from '../../../../state/useSelectedChild';
import { ListCard } from '../../../../ui/ListCard';
import { Section } from '../../../../ui/Section';
import { WeekFields } from '../fields/WeekFields';
import { NthWeekdayField } from './NthWeekdayField';
import type { TermsFieldProps } from './termsFieldProps';

const DATE_RULE_TYPES = ['iso_weeks', 'fixed_dates', 'easter', 'nth_weekday'] as const;

/** The user picks real dates in `year`; the rule that repeats them is derived from those. */
export function DatesSection({
  kind,
  terms,
  year,
  getError,
  onChange,
  footnote,
}: TermsFieldProps & { footnote: string | undefined }): ReactElement {
  const { t, formatDate } = useLocalization();
  const resolveRange = useDayResolver(useRequiredChild());
  const { dateRule } = terms;
  const range = getExampleRange(dateRule, year);
  const isDaytime = terms.visitTimes !== null;
  const hasPickedDates = dateRule.type !== 'iso_weeks';
  const rangeError = getError(
    'dateRule.startOffsetDays',
    'dateRule.endOffsetDays',
    'dateRule.endMonthDay',
  );
  const referenceHint =
    'endOffsetDays' in dateRule
      ? t(`holidays.form.referenceDays.${dateRule.type}`, {
          date: formatDate(getReferenceDate(dateRule, year), 'dayMonth'),
          year,
        })
      : undefined;

  function changeType(type: HolidayDateRule['type']): void {
    if (type !== dateRule.type) onChange({ dateRule: createDateRule(type, range) });
  }

  function changeRange(pickedRange: DateRange): void {
    onChange({ dateRule: fitDateRule(dateRule, pickedRange) });
  }

  return (
    <Section title={t('holidays.form.when')} footnote={footnote}>
      <ListCard>
        <SelectField
          label={t('holidays.form.dateType')}
          hint={dateRule.type === 'easter' ? referenceHint : undefined}
          options={DATE_RULE_TYPES.map((type) => ({
            value: type,
            label: t(`holidays.form.dateTypes.${type}`),
            hint: t(`holidays.form.dateTypeExamples.${type}`),
          }))}
          value={dateRule.type}
          onChange={changeType}
        />
        {dateRule.type === 'iso_weeks' && (
          <WeekFields
            value={dateRule}
            year={year}
            canStartEarly={kind !== 'summer'}
            startWeekError={getError('dateRule.startWeek')}
            endWeekError={getError('dateRule.endWeek')}
            onChange={(weeks) => onChange({ dateRule: weeks })}
          />
        )}
        {dateRule.type === 'nth_weekday' && (
          <NthWeekdayField
            value={dateRule}
            hint={referenceHint}
            onChange={(rule) => onChange({ dateRule: rule })}
          />
        )}
        {hasPickedDates && !isDaytime && (
          <NightRangeField
            label={t('holidays.form.nightsInYear', { year })}
            error={rangeError}
            value={range}
            resolveRange={resolveRange}
            onChange={changeRange}
          />
        )}
        {hasPickedDates && isDaytime && (
          <DateField
            label={t('common.picker.firstDay')}
            value={range.startDate}
            resolveRange={resolveRange}
            onChange={(startDate) =>
              changeRange({ startDate, endDate: addDays(startDate, countDates(range) - 1) })
            }
          />
        )}
        {hasPickedDates && isDaytime && (
          <DateField
            label={t('common.picker.lastDay')}
            error={rangeError}
            value={range.endDate}
            resolveRange={resolveRange}
            onChange={(endDate) =>
              changeRange({
                startDate: endDate < range.startDate ? endDate : range.startDate,
                endDate,
              })
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
