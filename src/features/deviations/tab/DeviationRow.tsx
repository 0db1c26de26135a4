import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useParentLabels } from '../../../components/ParentsProvider';
import { countDates } from '../../../domain/dates/dateRange';
import { getYear } from '../../../domain/dates/localDate';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import type { DeviationSummary } from '../../../domain/totals/summarizeDeviations';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListRow } from '../../../ui/ListRow';
import { joinLabels } from '../../../ui/RowContent';

type DeviationRowProps = { summary: DeviationSummary<StoredDeviation> };

export function DeviationRow({ summary }: DeviationRowProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const { names } = useParentLabels();
  const navigation = useNavigation();
  const { deviation, countedDayCount } = summary;
  const { id, startDate, endDate, actualParent, reason, comment } = deviation;

  const isWithinOneYear = getYear(startDate) === getYear(endDate);
  const dates = formatDateRange(deviation, isWithinOneYear ? 'dayMonth' : 'dateShort');
  const parentText = t('deviations.list.withParent', { name: names[actualParent] });
  const reasonText = reason ? t(`common.reasons.${reason}`) : undefined;
  const subtitle = [reasonText, comment || parentText].filter(Boolean).join(' · ');
  const dayCount = countDates(deviation);
  const countText = t('common.days', { count: countedDayCount });
  const countRemark =
    countedDayCount < dayCount
      ? t('deviations.list.partlyCounted', { countedDayCount, count: dayCount })
      : undefined;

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
