import type { ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useParentLabels } from '../../../components/ParentsProvider';
import { getCycleName } from '../../../domain/rotation/templates';
import type { DaySource, Deviation, ResolvedDay } from '../../../domain/schedule/types';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { joinDetails } from '../../../ui/joinTexts';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';

type StayCardProps = {
  day: ResolvedDay;
  deviation: Deviation | undefined;
  onDeviationPress: () => void;
};

function describeSource({ t, getHolidayName }: Localization, source: DaySource): string {
  if (source.type === 'holiday') return getHolidayName(source.holiday);
  return t(`rotation.names.${getCycleName(source.rotation)}`);
}

function describeDeviation(
  { t, formatDateRange }: Localization,
  deviation: Deviation,
  day: ResolvedDay,
): string {
  const summary = joinDetails(
    formatDateRange(deviation, 'dayMonth'),
    !day.isDeviation && t('calendar.day.sameAsPlanned'),
    deviation.reason && t(`common.reasons.${deviation.reason}`),
  );
  return deviation.comment ? `${summary}\n${deviation.comment}` : summary;
}

/** Who has the night: the registered stay, if any, above the plan. */
export function StayCard({ day, deviation, onDeviationPress }: StayCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { names } = useParentLabels();
  return (
    <ListCard>
      {deviation && (
        <ListRow
          leading={<ParentAvatar slot={deviation.actualParent} />}
          overline={t('calendar.day.actual')}
          title={names[deviation.actualParent]}
          subtitle={describeDeviation(localization, deviation, day)}
          subtitleLineCount={4}
          onPress={onDeviationPress}
        />
      )}
      {day.plannedParent && day.source ? (
        <ListRow
          leading={<ParentAvatar slot={day.plannedParent} />}
          overline={t('calendar.day.planned')}
          title={names[day.plannedParent]}
          subtitle={describeSource(localization, day.source)}
        />
      ) : (
        <ListRow title={t('calendar.day.noPlan')} />
      )}
    </ListCard>
  );
}
