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

/** Why the row counts fewer days than its dates span. Undefined when every date counts. */
function describeUncountedDays(
  { t, formatList }: Localization,
  { deviation, clippedRange, countedDayCount }: DeviationSummary,
): string | undefined {
  const asPlannedCount = countDates(clippedRange) - countedDayCount;
  const outsideCount = countDates(deviation) - countDates(clippedRange);
  const causes = [
    ...(asPlannedCount > 0 ? [t('deviations.list.asPlanned', { count: asPlannedCount })] : []),
    ...(outsideCount > 0 ? [t('deviations.list.outsidePeriod', { count: outsideCount })] : []),
  ];
  if (causes.length === 0) return undefined;
  return t('deviations.list.notCounted', { days: formatList(causes) });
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
      overline={countRemark}
      title={dates}
      subtitle={subtitle}
      subtitleLineCount={2}
      value={countText}
      label={joinLabels(countRemark, dates, subtitle, countText, comment && parentText)}
      onPress={() => navigation.navigate('DeviationForm', { deviationId: id })}
    />
  );
}
