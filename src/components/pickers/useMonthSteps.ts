import { addMonths, MAX_MONTH, MIN_MONTH } from '../../domain/dates/months';
import type { YearMonth } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import type { StepActions } from './StepHeader';

/** The buttons to the previous and the next month, which stop at the supported dates. */
export function useMonthSteps(month: YearMonth, onChange: (month: YearMonth) => void): StepActions {
  const { t } = useLocalization();
  return {
    previous: {
      label: t('common.picker.previousMonth'),
      isDisabled: month <= MIN_MONTH,
      onPress: () => onChange(addMonths(month, -1)),
    },
    next: {
      label: t('common.picker.nextMonth'),
      isDisabled: month >= MAX_MONTH,
      onPress: () => onChange(addMonths(month, 1)),
    },
  };
}
