import type { ReactElement } from 'react';
import { listWeekdays } from '../../domain/dates/weeks';
import { capitalizeText } from '../../i18n/createFormatter';
import { useLocalization } from '../../i18n/useLocalization';
import type { FieldProps } from '../../ui/FieldRow';
import { SelectField } from './SelectField';

/** `value` is an ISO weekday: Monday is 1. */
type WeekdayFieldProps = FieldProps & { value: number; onChange: (weekday: number) => void };

export function WeekdayField(props: WeekdayFieldProps): ReactElement {
  const { firstWeekday, formatWeekday } = useLocalization();
  const options = listWeekdays(firstWeekday).map((weekday) => ({
    value: weekday,
    label: capitalizeText(formatWeekday(weekday, 'long')),
  }));
  return <SelectField {...props} options={options} />;
}
