import {
  escape as escapeText,
  ICalAlarmType,
  ICalCalendar,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import { addDays } from '../../domain/dates/localDate';
import type { DateRange, LocalDate, LocalTime } from '../../domain/dates/types';
import type { ParentSlot } from '../../domain/family/parentSlot';
import { resolveDays } from '../../domain/schedule/resolveDays';
import type { DayResolver, ResolvedDay } from '../../domain/schedule/types';
import { createFileName } from '../createFileName';
import { getParentNames } from '../getParentNames';
import type { DocumentSource, TextFile } from '../types';
import { listCompleteStays, type CompleteStay } from './listCompleteStays';

export type ICalendarOptions = {
  range: DateRange;
  /** Whose stays and visits are exported. Every handover concerns both parents. */
  parent: ParentSlot | 'both';
  includeReminders: boolean;
};

/** `id` is unique for one child and depends only on the kind and date of the event. */
type CalendarEvent = ICalEventData & { id: string };

type EventContext = {
  describeEvent: (type: 'stay' | 'handover' | 'visit' | 'reminder', parent: ParentSlot) => string;
  isExported: (parent: ParentSlot) => boolean;
  includeReminders: boolean;
};

export const REMINDER_TIME: LocalTime = '19:00';
const MIDNIGHT: LocalTime = '00:00';
const HANDOVER_DURATION_MS = 30 * 60_000;

/** ical-generator writes the UTC fields of all-day and floating dates, in any device time zone. */
function toWallClock(date: LocalDate, time: LocalTime): Date {
  return new Date(`${date}T${time}:00Z`);
}

function getAllDayFields({ startDate, endDate }: DateRange): Omit<ICalEventData, 'id'> {
  return {
    allDay: true,
    start: toWallClock(startDate, MIDNIGHT),
    end: toWallClock(addDays(endDate, 1), MIDNIGHT),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/** For an event that starts at the handover on `day`, or at midnight when it has no time. */
function listReminders(
  day: ResolvedDay,
  parent: ParentSlot,
  context: EventContext,
): ICalEventData['alarms'] {
  if (!context.includeReminders) return [];
  const start = toWallClock(day.date, day.handoverTime ?? MIDNIGHT);
  const secondsBefore =
    (start.getTime() - toWallClock(addDays(day.date, -1), REMINDER_TIME).getTime()) / 1000;
  return [
    {
      type: ICalAlarmType.display,
      trigger: secondsBefore,
      description: context.describeEvent('reminder', parent),
    },
  ];
}

function createStayEvent(
  stay: CompleteStay,
  firstDay: ResolvedDay | undefined,
  context: EventContext,
): CalendarEvent {
  const hasUntimedHandover = firstDay?.isHandover && firstDay.handoverTime === null;
  return {
    ...getAllDayFields(stay),
    id: `stay-${stay.startDate}`,
    summary: context.describeEvent('stay', stay.parent),
    alarms: hasUntimedHandover ? listReminders(firstDay, stay.parent, context) : [],
  };
}

function listHandoverEvents(day: ResolvedDay, context: EventContext): CalendarEvent[] {
  const { date, effectiveParent: parent, handoverTime } = day;
  if (!day.isHandover || parent === null) return [];
  const fields = {
    id: `handover-${date}`,
    summary: context.describeEvent('handover', parent),
    alarms: listReminders(day, parent, context),
  };
  if (handoverTime !== null) {
    const start = toWallClock(date, handoverTime);
    return [
      { ...fields, floating: true, start, end: new Date(start.getTime() + HANDOVER_DURATION_MS) },
    ];
  }
  // The stay that begins here carries the reminder, unless that stay is not exported.
  const needsOwnEvent = context.includeReminders && !context.isExported(parent);
  return needsOwnEvent
    ? [{ ...fields, ...getAllDayFields({ startDate: date, endDate: date }) }]
    : [];
}

function listVisitEvents({ date, visits }: ResolvedDay, context: EventContext): CalendarEvent[] {
  return visits.flatMap(({ parent, startTime, endTime }, index) => {
    if (!context.isExported(parent)) return [];
    return {
      id: `visit-${date}-${index}`,
      summary: context.describeEvent('visit', parent),
      floating: true,
      start: toWallClock(date, startTime),
      end: toWallClock(date, endTime),
    };
  });
}

function listEvents(source: DocumentSource, options: ICalendarOptions): CalendarEvent[] {
  const { t } = source.localization;
  const names = getParentNames(source.parents);
  const context: EventContext = {
    describeEvent: (type, parent) =>
      t(`documents.events.${type}`, { child: source.child.name, name: names[parent] }),
    isExported: (parent) => options.parent === 'both' || options.parent === parent,
    includeReminders: options.includeReminders,
  };
  const resolveRange: DayResolver = (range) => resolveDays(source.plan, source.deviations, range);
  const days = resolveRange(options.range);
  const daysByDate = new Map(days.map((day) => [day.date, day]));

  return [
    ...listCompleteStays(resolveRange, options.range)
      .filter((stay) => context.isExported(stay.parent))
      .map((stay) => createStayEvent(stay, daysByDate.get(stay.startDate), context)),
    ...days.flatMap((day) => [
      ...listHandoverEvents(day, context),
      ...listVisitEvents(day, context),
    ]),
  ];
}

export function buildICalendar(source: DocumentSource, options: ICalendarOptions): TextFile {
  const { child, localization, createdAt } = source;
  const title = localization.t('documents.titles.calendar');
  const stamp = new Date(createdAt);
  // A calendar app replaces an event with a known UID only when its SEQUENCE is higher.
  const sequence = Math.floor(stamp.getTime() / 60_000);

  const calendar = new ICalCalendar({
    prodId: {
      company: 'Custody Schedule Planner',
      product: 'Export',
      language: localization.language,
    },
    // Unlike the texts of an event, `name` is written without escaping.
    name: escapeText(`${child.name} · ${title}`, false),
    events: listEvents(source, options).map((event) => ({
      ...event,
      id: `${event.id}-${encodeURIComponent(child.id)}`,
      stamp,
      sequence,
    })),
  });

  const { startDate, endDate } = options.range;
  const fileName = createFileName({
    title,
    childName: child.name,
    bounds: [startDate, endDate],
    fileType: 'ics',
  });
  return { fileType: 'ics', fileName, text: `${calendar.toString()}\r\n` };
}
