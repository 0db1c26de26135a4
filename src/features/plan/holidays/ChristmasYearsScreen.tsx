import type { ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { getYear } from '../../../domain/dates/localDate';
import { getChristmas } from '../../../domain/plan/holidayListEdits';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { HolidayEditor } from './HolidayEditor';
import { useHolidayPlan } from './useHolidayPlan';

/** Starts with last year, whose Christmas can reach into this one. */
export function ChristmasYearsScreen(): ReactElement {
  const { t } = useLocalization();
  const { plan } = useHolidayPlan();
  const currentYear = getYear(useToday());
  return (
    <StackScreen title={t('holidays.christmasByYear')}>
      <HolidayEditor
        holiday={getChristmas(plan)}
        year={currentYear}
        firstListedYear={currentYear - 1}
      />
    </StackScreen>
  );
}
