import type { ReactElement, ReactNode } from 'react';
import { DateField } from '../../components/pickers/DateField';
import type { LocalDate } from '../../domain/dates/types';
import type { ValidationCode } from '../../domain/validation/validationCode';
import { useLocalization } from '../../i18n/useLocalization';
import { ChipField } from '../../ui/ChipField';
import { ListCard } from '../../ui/ListCard';

type AppliesFromFieldProps = {
  /** Null means all dates. */
  value: LocalDate | null;
  /** The value after a switch from all dates to a date. */
  suggestedDate: LocalDate;
  violation: ValidationCode | null;
  onChange: (value: LocalDate | null) => void;
  /** A row that is shown while all dates are chosen. */
  allDatesRow?: ReactNode;
};

/** Whether an edit starts a new version on a date, or corrects the opened one. */
export function AppliesFromField({
  value,
  suggestedDate,
  violation,
  onChange,
  allDatesRow,
}: AppliesFromFieldProps): ReactElement {
  const { t } = useLocalization();

  const options = [
    { value: value ?? suggestedDate, label: t('rotation.appliesFrom.date') },
    { value: null, label: t('rotation.appliesFrom.allDates') },
  ];

  return (
    <ListCard>
      <ChipField
        label={t('rotation.appliesFrom.label')}
        hint={value === null ? t('rotation.appliesFrom.allDatesHint') : undefined}
        options={options}
        value={value}
        onChange={onChange}
      />
      {value === null ? (
        allDatesRow
      ) : (
        <DateField
          label={t('rotation.appliesFrom.changeStart')}
          hint={t('rotation.appliesFrom.dateHint')}
          error={violation ? t(`validation.${violation}`) : undefined}
          value={value}
          onChange={onChange}
        />
      )}
    </ListCard>
  );
}
