import type { CurrentStay, Handover } from '../../../domain/calendar/getCurrentStay';
import { countDaysBetween } from '../../../domain/dates/localDate';
import type { LocalDate } from '../../../domain/dates/types';
import { getWeekday } from '../../../domain/dates/weeks';
import { getOtherParent, type ParentSlot } from '../../../domain/family/parentSlot';
import type { Localization } from '../../../i18n/createLocalization';

export type StayDescription = { parent: ParentSlot; title: string; details: string[] };

type DescriptionContext = {
  localization: Localization;
  names: Record<ParentSlot, string>;
  childName: string;
  today: LocalDate;
};

/** Further ahead than this, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;

function describeDate(
  { t, formatDate, formatWeekday }: Localization,
  date: LocalDate,
  dayCount: number,
): string {
  if (dayCount === 0) return t('common.day.today');
  if (dayCount === 1) return t('calendar.today.tomorrow');
  if (dayCount < 7)
    return t('calendar.today.onDay', { day: formatWeekday(getWeekday(date), 'long') });
  const style = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'dateShort' : 'weekdayDayMonthShort';
  return t('calendar.today.onDay', { day: formatDate(date, style) });
}

function describeHandover(
  handover: Handover | null,
  { localization, names, today }: DescriptionContext,
): string {
  const { t, formatTime } = localization;
  if (!handover) return t('calendar.today.noHandover');
  const dayCount = countDaysBetween(today, handover.date);
  const values = {
    parent: names[handover.toParent],
    day: describeDate(localization, handover.date, dayCount),
  };
  const text =
    handover.time === null
      ? t('calendar.today.nextHandover', values)
      : t('calendar.today.nextHandoverAt', { ...values, time: formatTime(handover.time) });
  return dayCount > 1 ? `${text} · ${t('calendar.today.inDays', { count: dayCount })}` : text;
}

/** The lines about what is ahead: a visit later today, and the next handover. */
function listUpcomingEvents(stay: CurrentStay, context: DescriptionContext): string[] {
  const { t, formatTimeRange } = context.localization;
  const handoverText = describeHandover(stay.nextHandover, context);
  if (!stay.upcomingVisit) return [handoverText];
  const visitText = t('calendar.today.upcomingVisit', {
    parent: context.names[stay.upcomingVisit.parent],
    times: formatTimeRange(stay.upcomingVisit),
  });
  return [visitText, handoverText];
}

/** The text of the today card. */
export function describeCurrentStay(
  stay: CurrentStay,
  context: DescriptionContext,
): StayDescription {
  const { localization, names, childName } = context;
  const { t, formatTime } = localization;
  const parent = stay.activeVisit?.parent ?? stay.parent;
  const values = { child: childName, parent: names[parent] };
  const upcomingEvents = listUpcomingEvents(stay, context);

  if (stay.activeVisit) {
    const visitText = t('calendar.today.visitEnd', {
      time: formatTime(stay.activeVisit.endTime),
      parent: names[stay.nightParent],
    });
    return {
      parent,
      title: t('calendar.today.visiting', values),
      details: [visitText, ...upcomingEvents],
    };
  }
  if (stay.isHandoverTimeUnknown) {
    const arrivalText = t('calendar.today.handoverToday', {
      parent: names[getOtherParent(parent)],
    });
    return {
      parent,
      title: t('calendar.today.withParentTonight', values),
      details: [arrivalText, ...upcomingEvents],
    };
  }
  return { parent, title: t('calendar.today.withParent', values), details: upcomingEvents };
}
