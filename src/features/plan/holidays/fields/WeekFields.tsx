import type { ReactElement } from 'react';
import { NumberField } from '../../../../components/pickers/NumberField';
import { SelectField } from '../../../../components/pickers/SelectField';
import { toDateRange } from '../../../../domain/dates/epochRange';
import type { WeeksRule } from '../../../../domain/holidays/dateRules';
import { getDateRuleRange } from '../../../../domain/schedule/getDateRuleRange';
import { isoWeeksSchema, MAX_WEEK } from '../../../../domain/validation/holidayRuleSchema';
import { useLocalization } from '../../../../i18n/useLocalization';
import { Box } from '../../../../ui/Box';

type WeekFieldsProps = {
  value: WeeksRule;
  year: number;
  /** Offers a start on the Friday or Saturday before. */
  canStartEarly: boolean;
  startWeekError: string | undefined;
  endWeekError: string | undefined;
  onChange: (weeks: WeeksRule) => void;
};

export function WeekFields({
  value,
  year,
  canStartEarly,
  startWeekError,
  endWeekError,
  onChange,
}: WeekFieldsProps): ReactElement {
  const { t, formatDateRange, formatStay } = useLocalization();

  function describeWeekDates(): string | undefined {
    if (!isoWeeksSchema.allows(value)) return undefined;
    const epochRange = getDateRuleRange(value, year);
    if (!epochRange) return t('holidays.form.noWeek53');
    const range = toDateRange(epochRange);
    return `${formatDateRange(range, 'dateShort')}\n${formatStay(range)}`;
  }

  /** The last week moves along, so that the number of weeks stays the same. */
  function changeStartWeek(startWeek: number): void {
    const laterWeekCount = Math.max(value.endWeek - value.startWeek, 0);
    onChange({ ...value, startWeek, endWeek: Math.min(startWeek + laterWeekCount, MAX_WEEK) });
  }

  return (
    <>
      <NumberField
        label={t('holidays.form.firstWeek')}
        error={startWeekError}
        value={value.startWeek}
        minimum={1}
        maximum={MAX_WEEK}
        onChange={changeStartWeek}
      />
      <Box borderTopWidth={1} borderColor="border">
        <NumberField
          label={t('holidays.form.lastWeek')}
          hint={describeWeekDates()}
          error={endWeekError}
          value={value.endWeek}
          minimum={value.startWeek}
          maximum={MAX_WEEK}
          onChange={(endWeek) => onChange({ ...value, endWeek })}
        />
      </Box>
      {canStartEarly && (
        <Box borderTopWidth={1} borderColor="border">
          <SelectField
            label={t('holidays.form.startsOn')}
            options={[
              { value: 0, label: t('holidays.form.startDays.monday') },
              { value: -2, label: t('holidays.form.startDays.saturday') },
              { value: -3, label: t('holidays.form.startDays.friday') },
            ]}
            value={value.startOffsetDays}
            onChange={(startOffsetDays) => onChange({ ...value, startOffsetDays })}
          />
        </Box>
      )}
    </>
  );
}
