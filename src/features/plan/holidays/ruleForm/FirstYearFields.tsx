import type { ReactElement } from 'react';
import { NumberField } from '../../../../components/pickers/NumberField';
import type { HolidayRule } from '../../../../domain/schedule/types';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ChipField } from '../../../../ui/ChipField';
import { ListCard } from '../../../../ui/ListCard';

type FirstYearFieldsProps = {
  /** Null for all dates. */
  value: number | null;
  /** The year offered on leaving "All dates". */
  suggestedYear: number;
  minYear: number;
  maxYear: number;
  /** Null for an added rule. */
  openedRule: HolidayRule | null;
  error: string | undefined;
  onChange: (year: number | null) => void;
};

export function FirstYearFields({
  value,
  suggestedYear,
  minYear,
  maxYear,
  openedRule,
  error,
  onChange,
}: FirstYearFieldsProps): ReactElement {
  const { t } = useLocalization();

  function describeAllDates(): string {
    if (openedRule === null) return t('holidays.form.allDatesHint');
    if (openedRule.firstYear === null) return t('holidays.form.correctionHint');
    return t('holidays.form.correctionFromYearHint', { year: openedRule.firstYear });
  }

  return (
    <ListCard>
      <ChipField
        label={t('rotation.appliesFrom.label')}
        hint={value === null ? describeAllDates() : undefined}
        options={[
          { value: true, label: t('holidays.form.fromYear') },
          { value: false, label: t('rotation.appliesFrom.allDates') },
        ]}
        value={value !== null}
        onChange={(hasYear) => onChange(hasYear ? (value ?? suggestedYear) : null)}
      />
      {value !== null && (
        <NumberField
          label={t('holidays.form.firstYear')}
          hint={t('holidays.form.appliesFromHint')}
          error={error}
          value={value}
          minimum={minYear}
          maximum={maxYear}
          onChange={onChange}
        />
      )}
    </ListCard>
  );
}
