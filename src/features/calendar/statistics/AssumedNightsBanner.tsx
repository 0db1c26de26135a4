import type { ReactElement } from 'react';
import type { AssumedNights } from '../../../domain/totals/countAssumedNights';
import { useLocalization } from '../../../i18n/useLocalization';
import { Banner } from '../../../ui/Banner';
import { joinSentences } from '../../../ui/joinTexts';

/** Renders nothing when every counted night is between the plan's start and today. */
export function AssumedNightsBanner({ nights }: { nights: AssumedNights }): ReactElement | null {
  const { t, formatDate } = useLocalization();
  const { planStartDate, beforePlanCount, futureCount } = nights;
  if (beforePlanCount + futureCount === 0) return null;

  const date = formatDate(planStartDate, 'date');
  const sentences = [
    beforePlanCount > 0 && t('statistics.beforePlan', { count: beforePlanCount, date }),
    futureCount > 0 && t('statistics.future', { count: futureCount }),
  ];
  return <Banner tone="info" message={joinSentences(...sentences)} />;
}
