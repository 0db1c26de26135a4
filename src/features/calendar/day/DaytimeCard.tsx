import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { useParentLabels } from '../../../components/ParentsProvider';
import { useShortParentNames } from '../../../components/useShortParentNames';
import { getOtherParent } from '../../../domain/family/parentSlot';
import { findVisitHoliday } from '../../../domain/holidays/findVisitHoliday';
import type { ResolvedDay } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';

const MAX_HANDOVER_NAME_LENGTH = 20;

/** What happens during the day: the handover, daytime holidays and visits. */
export function DaytimeCard({ day }: { day: ResolvedDay }): ReactElement | null {
  const { t, formatTime, formatTimeRange, getHolidayName } = useLocalization();
  const { names } = useParentLabels();
  const shortNames = useShortParentNames(MAX_HANDOVER_NAME_LENGTH);
  const { rotations } = usePlan(useRequiredChild().planId);
  if (!day.isHandover && day.daytimeHolidays.length + day.visits.length === 0) return null;

  const visits = day.visits.map((visit) => ({
    visit,
    holiday: findVisitHoliday(day, visit, rotations),
  }));
  const holidaysWithoutVisit = day.daytimeHolidays.filter(
    (daytimeHoliday) => !visits.some(({ holiday }) => holiday === daytimeHoliday),
  );

  return (
    <ListCard>
      {day.isHandover && day.effectiveParent && (
        <ListRow
          leading={<IconTile icon={ArrowRight} />}
          overline={t('calendar.day.handover')}
          title={t('calendar.day.handoverParents', {
            from: shortNames[getOtherParent(day.effectiveParent)],
            to: shortNames[day.effectiveParent],
          })}
          // The time is the rotation's: a deviation records none of its own.
          subtitle={
            day.handoverTime === null
              ? undefined
              : t('calendar.day.usualTime', { time: formatTime(day.handoverTime) })
          }
        />
      )}
      {holidaysWithoutVisit.map((holiday, index) => (
        <ListRow
          key={index}
          leading={<IconTile icon={Sun} />}
          overline={t('calendar.day.daytimeHoliday')}
          title={getHolidayName(holiday)}
        />
      ))}
      {visits.map(({ visit, holiday }, index) => (
        <ListRow
          key={index}
          leading={<ParentAvatar slot={visit.parent} />}
          overline={holiday ? getHolidayName(holiday) : t('calendar.day.visit')}
          title={names[visit.parent]}
          subtitle={formatTimeRange(visit)}
        />
      ))}
    </ListCard>
  );
}
