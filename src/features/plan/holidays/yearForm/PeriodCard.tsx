import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ParentField } from '../../../../components/ParentField';
import { DateField } from '../../../../components/pickers/DateField';
import { NightRangeField } from '../../../../components/pickers/NightRangeField';
import type { WeeksRule } from '../../../../domain/holidays/dateRules';
import { findExactWeeks, fitWeeks, getExampleRange } from '../../../../domain/holidays/fitDateRule';
import { getMiddleDate } from '../../../../domain/holidays/splitDates';
import type { DayResolver, HolidayKind, HolidayPeriod } from '../../../../domain/schedule/types';
import type { PeriodDraft } from '../../../../domain/validation/holidayFormSchemas';
import { isoWeeksSchema } from '../../../../domain/validation/holidayRuleSchema';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ChipField } from '../../../../ui/ChipField';
import { IconButton } from '../../../../ui/IconButton';
import { ListCard } from '../../../../ui/ListCard';
import { Row } from '../../../../ui/Row';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { Text } from '../../../../ui/Text';
import type { GetFieldError } from '../fields/useFieldErrors';
import { WeekFields } from '../fields/WeekFields';

const WEEK_BASED_KINDS: HolidayKind[] = ['winter', 'autumn', 'summer'];

/** A period of whole weeks opens as weeks in the holidays that are usually agreed that way. */
export function createPeriodDraft(kind: HolidayKind, period: HolidayPeriod): PeriodDraft {
  return {
    period,
    weeks: WEEK_BASED_KINDS.includes(kind) ? findExactWeeks(period, period.year) : null,
  };
}

type PeriodCardProps = {
  kind: HolidayKind;
  draft: PeriodDraft;
  /** Set when the year has several periods. */
  block?: { number: number; onRemove: () => void };
  resolveRange: DayResolver;
  /** Takes paths below `draft`. */
  getError: GetFieldError;
  onChange: (draft: PeriodDraft) => void;
};

export function PeriodCard({
  kind,
  draft,
  block,
  resolveRange,
  getError,
  onChange,
}: PeriodCardProps): ReactElement {
  const { t } = useLocalization();
  const { period, weeks } = draft;
  const rangePaths = ['period.startDate', 'period.endDate'];

  function changePeriod(changes: Partial<HolidayPeriod>): void {
    onChange({ weeks, period: { ...period, ...changes } });
  }

  function changeWeeks(newWeeks: WeeksRule | null): void {
    const range =
      newWeeks && isoWeeksSchema.allows(newWeeks) ? getExampleRange(newWeeks, period.year) : period;
    onChange({ weeks: newWeeks, period: { ...period, ...range } });
  }

  return (
    <ListCard>
      {block && (
        <Row paddingLeft="l" paddingRight="s" justifyContent="space-between">
          <Text variant="row" role="heading">
            {t('holidays.yearForm.block', { number: block.number })}
          </Text>
          <IconButton
            icon={Trash}
            label={t('holidays.yearForm.removeBlock', { number: block.number })}
            onPress={block.onRemove}
          />
        </Row>
      )}
      {WEEK_BASED_KINDS.includes(kind) && (
        <ChipField
          label={t('holidays.yearForm.enterAs')}
          options={[
            { value: true, label: t('holidays.yearForm.weeks') },
            { value: false, label: t('holidays.yearForm.dates') },
          ]}
          value={weeks !== null}
          onChange={(usesWeeks) =>
            changeWeeks(
              usesWeeks ? (findExactWeeks(period, period.year) ?? fitWeeks(period)) : null,
            )
          }
        />
      )}
      {weeks ? (
        <WeekFields
          value={weeks}
          year={period.year}
          canStartEarly={kind !== 'summer'}
          startWeekError={getError('weeks.startWeek')}
          endWeekError={getError('weeks.endWeek', ...rangePaths)}
          onChange={changeWeeks}
        />
      ) : (
        <NightRangeField
          label={t('common.picker.nights')}
          error={getError(...rangePaths)}
          value={period}
          resolveRange={resolveRange}
          onChange={changePeriod}
        />
      )}
      <ParentField
        label={t(period.splitDate ? 'holidays.yearForm.whoFirst' : 'holidays.yearForm.who')}
        value={period.firstParent}
        onChange={(firstParent) => changePeriod({ firstParent })}
      />
      <SwitchRow
        label={t('holidays.form.split')}
        value={period.splitDate !== null}
        onChange={(isSplit) => changePeriod({ splitDate: isSplit ? getMiddleDate(period) : null })}
      />
      {period.splitDate !== null && (
        <DateField
          label={t('holidays.form.splitDate')}
          error={getError('period.splitDate')}
          value={period.splitDate}
          resolveRange={resolveRange}
          onChange={(splitDate) => changePeriod({ splitDate })}
        />
      )}
    </ListCard>
  );
}
