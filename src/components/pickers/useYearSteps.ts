import { MAX_YEAR, MIN_YEAR } from '../../domain/dates/localDate';
import { useLocalization } from '../../i18n/useLocalization';
import type { StepActions } from './StepHeader';

/** The buttons to the previous and the next year, which stop at the supported dates. */
export function useYearSteps(year: number, onChange: (year: number) => void): StepActions {
  const { t } = useLocalization();
  return {
    previous: {
      label: t('common.picker.previousYear'),
      isDisabled: year <= MIN_YEAR,
      onPress: () => onChange(year - 1),
    },
    next: {
      label: t('common.picker.nextYear'),
      isDisabled: year >= MAX_YEAR,
      onPress: () => onChange(year + 1),
    },
  };
}
