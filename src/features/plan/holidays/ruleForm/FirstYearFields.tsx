import type { ReactElement } from 'react';
import { NumberField } from '../../../../components/pickers/NumberField';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ChipGroup } from '../../../../ui/ChipGroup';
import { FieldRow } from '../../../../ui/FieldRow';
import { ListCard } from '../../../../ui/ListCard';

type FirstYearFieldsProps = {
  /** Null for all dates. */
  value: number | null;
  /** The year offered on leaving "All dates". */
  suggestedYear: number;
  minYear: number;
  maxYear: number;
  isAddedRule: boolean;
  error: string | undefined;
  onChange: (year: number | null) => void;
};

export function FirstYearFields({
  value,
  suggestedYear,
  minYear,
  maxYear,
  isAddedRule,
  error,
  onChange,
}: FirstYearFieldsProps): ReactElement {
  const { t } = useLocalization();
  const label = t('rotation.appliesFrom.label');
  const allDatesHint = t(
    isAddedRule ? 'holidays.form.allDatesHint' : 'holidays.form.correctionHint',
  );
  return (
    <ListCard>
      <FieldRow label={label} hint={value === null ? allDatesHint : undefined}>
        <ChipGroup
          label={label}
          options={[
            { value: true, label: t('holidays.form.fromYear') },
            { value: false, label: t('rotation.appliesFrom.allDates') },
          ]}
          value={value !== null}
          onChange={(hasYear) => onChange(hasYear ? (value ?? suggestedYear) : null)}
        />
      </FieldRow>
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
