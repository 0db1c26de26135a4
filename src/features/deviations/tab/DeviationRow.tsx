import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useParentLabels } from '../../../components/ParentsProvider';
import { countDates } from '../../../domain/dates/dateRange';
import { getYear } from '../../../domain/dates/localDate';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import type { DeviationSummary } from '../../../domain/totals/summarizeDeviations';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { joinDetails, joinLabels } from '../../../ui/joinTexts';
import { ListRow } from '../../../ui/ListRow';

type DeviationRowProps = { summary: DeviationSummary<StoredDeviation> };

/** Why the row counts fewer days than its dates span. Empty when every date counts. */
function describeUncountedDays(
  { t }: Localization,
  { deviation, clippedRange, countedDayCount }: DeviationSummary,
): string {
  const asPlannedCount = countDates(clippedRange) - countedDayCount;
  const outsideCount = countDates(deviation) - countDates(clippedRange);
  const totalCount = countDates(deviation);
  if (asPlannedCount === totalCount) return t('deviations.list.allAsPlanned');
  return joinDetails(
    asPlannedCount > 0 && t('deviations.list.asPlanned', { count: asPlannedCount, totalCount }),
    outsideCount > 0 && t('deviations.list.outsidePeriod', { count: outsideCount }),
  );
}

export function DeviationRow({ summary }: DeviationRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDateRange } = localization;
  const { names } = useParentLabels();
  const navigation = useNavigation();
  const { deviation, countedDayCount } = summary;
  const { id, startDate, endDate, actualParent, reason, comment } = deviation;

  const isWithinOneYear = getYear(startDate) === getYear(endDate);
  const dates = formatDateRange(deviation, isWithinOneYear ? 'dayMonth' : 'dateShort');
  const parentText = t('deviations.list.withParent', { name: names[actualParent] });
  const reasonText = reason ? t(`common.reasons.${reason}`) : undefined;
  const subtitle = joinDetails(reasonText, comment || parentText);
  const countText = t('common.days', { count: countedDayCount });
  const countRemark = describeUncountedDays(localization, summary);

  return (
    <ListRow
      leading={<ParentAvatar slot={actualParent} />}
      title={dates}
      subtitle={subtitle}
      subtitleLineCount={2}
      footnote={countRemark}
      value={countText}
      label={joinLabels(dates, subtitle, countText, countRemark, comment && parentText)}
      onPress={() => navigation.navigate('DeviationForm', { deviationId: id })}
    />
  );
}
