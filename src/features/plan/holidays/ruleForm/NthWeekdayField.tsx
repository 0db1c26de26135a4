import type { ReactElement } from 'react';
import { ChoiceGrid, type GridOption } from '../../../../components/pickers/ChoiceGrid';
import { createWeekdayOptions } from '../../../../components/pickers/createWeekdayOptions';
import { PickerField } from '../../../../components/pickers/PickerField';
import { Sheet } from '../../../../components/Sheet';
import { listWeekdays } from '../../../../domain/dates/weeks';
import type { NthWeekdayRule } from '../../../../domain/holidays/dateRules';
import { capitalizeText } from '../../../../i18n/createFormatter';
import { useLocalization } from '../../../../i18n/useLocalization';
import { Button } from '../../../../ui/Button';
import { Section } from '../../../../ui/Section';
import { describeNthWeekday, ORDINALS } from '../describeRule';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MONTH_COLUMN_COUNT = 3;

type NthWeekdayFieldProps = {
  value: NthWeekdayRule;
  hint: string | undefined;
  onChange: (rule: NthWeekdayRule) => void;
};

/** "Fourth Thursday of November", chosen in one sheet. */
export function NthWeekdayField({ value, hint, onChange }: NthWeekdayFieldProps): ReactElement {
  const localization = useLocalization();
  const { t, firstWeekday, formatMonthName, formatWeekday } = localization;
  const valueText = describeNthWeekday(value, localization);

  function renderChoice(
    key: 'ordinal' | 'weekday' | 'month',
    options: GridOption<number>[],
    columnCount: number,
  ): ReactElement {
    const label = t(`holidays.form.${key}`);
    return (
      <Section title={label}>
        <ChoiceGrid
          size="compact"
          columnCount={columnCount}
          label={label}
          options={options}
          value={value[key]}
          onChange={(selected) => onChange({ ...value, [key]: selected })}
        />
      </Section>
    );
  }

  function renderSheet(closeSheet: () => void): ReactElement {
    const ordinals = ORDINALS.map((ordinal) => ({
      value: ordinal.value,
      label: t(`holidays.ordinals.${ordinal.key}`),
    }));
    const weekdays = createWeekdayOptions(listWeekdays(firstWeekday), localization).map(
      (option) => ({ ...option, text: capitalizeText(formatWeekday(option.value, 'short')) }),
    );
    const months = MONTHS.map((month) => ({
      value: month,
      label: capitalizeText(formatMonthName(month, 'long')),
    }));
    return (
      <Sheet
        title={valueText}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {renderChoice('ordinal', ordinals, ordinals.length)}
        {renderChoice('weekday', weekdays, weekdays.length)}
        {renderChoice('month', months, MONTH_COLUMN_COUNT)}
      </Sheet>
    );
  }

  return (
    <PickerField
      label={t('holidays.form.day')}
      hint={hint}
      valueText={valueText}
      renderSheet={renderSheet}
    />
  );
}
