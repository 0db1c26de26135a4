import { capitalizeText, type Formatter } from '../../i18n/createFormatter';
import type { ChoiceOption } from '../../ui/ChipGroup';

/** `weekdays` are ISO weekdays: Monday is 1. */
export function createWeekdayOptions(
  weekdays: number[],
  { formatWeekday }: Formatter,
): ChoiceOption<number>[] {
  return weekdays.map((weekday) => ({
    value: weekday,
    label: capitalizeText(formatWeekday(weekday, 'long')),
  }));
}
