import type { ReactElement } from 'react';
import type { DateRange } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { ListCard } from '../../ui/ListCard';
import { DateField } from './DateField';

type PeriodFieldsProps = { value: DateRange; error?: string; onChange: (range: DateRange) => void };

/** From and To for a reporting period. The caller validates: `value` can be reversed. */
export function PeriodFields({ value, error, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ListCard>
      <DateField
        label={t('common.picker.from')}
        value={value.startDate}
        onChange={(startDate) => onChange({ ...value, startDate })}
      />
      <DateField
        label={t('common.picker.to')}
        value={value.endDate}
        error={error}
        onChange={(endDate) => onChange({ ...value, endDate })}
      />
    </ListCard>
  );
}
