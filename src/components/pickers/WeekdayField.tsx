import type { ReactElement } from 'react';
import { listWeekdays } from '../../domain/dates/weeks';
import { useLocalization } from '../../i18n/useLocalization';
import type { FieldProps } from '../../ui/FieldRow';
import { createWeekdayOptions } from './createWeekdayOptions';
import { SelectField } from './SelectField';

/** `value` is an ISO weekday: Monday is 1. */
type WeekdayFieldProps = FieldProps & { value: number; onChange: (weekday: number) => void };

export function WeekdayField(props: WeekdayFieldProps): ReactElement {
  const localization = useLocalization();
  const options = createWeekdayOptions(listWeekdays(localization.firstWeekday), localization);
  return <SelectField {...props} options={options} />;
}
