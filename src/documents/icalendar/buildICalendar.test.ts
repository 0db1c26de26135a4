import ICAL from 'ical.js';
import {
  createDeviation,
  createRotation,
  createScenario,
} from '../../../preview/scenarios/builders';
import { full } from '../../../preview/scenarios/full';
import { typical } from '../../../preview/scenarios/typical';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import { resolveDays } from '../../domain/schedule/resolveDays';
import { buildICalendar, type ICalendarOptions } from './buildICalendar';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const FIRST_WEEK = { startDate: '2027-03-01', endDate: '2027-03-07' };

const WEEKLY_CYCLE = {
  type: 'one_week',
  startDate: '2027-01-04',
  startParent: 'A',
  handoverWeekday: 1,
} as const;
const untimed = createScenario();
const timed = createScenario({
  rotations: [createRotation(WEEKLY_CYCLE, { handoverTime: '16:00' })],
});
const alwaysAlex = createScenario({
  rotations: [createRotation({ type: 'custom', startDate: '2027-01-04', pattern: ['A'] })],
});
const withVisit = createScenario({
  visitRules: [
    {
      parent: 'B',
      startDate: '2027-03-03',
      endDate: null,
      intervalWeeks: 2,
      startTime: '17:30',
      endTime: '20:30',
    },
  ],
});

function buildText(scenario = untimed, options: Partial<ICalendarOptions> = {}) {
  const defaults = { range: MARCH, parent: 'both', includeReminders: false } as const;
  return buildICalendar(createDocumentSource(scenario), { ...defaults, ...options }).text;
}

function parseEvents(text: string) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function describeEvents(text: string) {
  return parseEvents(text).map((event) => `${event.startDate} ${event.endDate} ${event.summary}`);
}

function listReminders(text: string) {
  return parseEvents(text).flatMap((event) =>
    event.component.getAllSubcomponents('valarm').map((alarm) => {
      const time = ICAL.Time.fromData({
        year: event.startDate.year,
        month: event.startDate.month,
        day: event.startDate.day,
        hour: event.startDate.hour,
        minute: event.startDate.minute,
      });
      time.addDuration(ICAL.Duration.fromString(String(alarm.getFirstPropertyValue('trigger'))));
      return `${time} ${alarm.getFirstPropertyValue('description')}`;
    }),
  );
}

describe('stays', () => {
  test.each([
    ['typical', typical],
    ['full', full],
  ])('give the calendar’s parent for every date of the %s family', (_, scenario) => {
    const range = { startDate: '2026-12-23', endDate: '2027-12-29' };
    const { plan, deviations } = createDocumentSource(scenario);
    const days = resolveDays(plan, deviations, range);
    const summaries = { A: 'Emma with Alex', B: 'Emma with Sam' };

    const stays = parseEvents(buildText(scenario, { range }))
      .filter((event) => event.startDate.isDate)
      .map(({ startDate, endDate, summary }) => ({
        start: String(startDate),
        end: String(endDate),
        summary,
      }));

    expect(
      days.map(({ date }) =>
        stays.filter(({ start, end }) => start <= date && date < end).map((stay) => stay.summary),
      ),
    ).toEqual(days.map(({ effectiveParent }) => [effectiveParent && summaries[effectiveParent]]));
  });

  test('end on the day after their last night', () => {
    const scenario = {
      ...alwaysAlex,
      children: [{ name: 'Emma', deviations: [createDeviation('2027-08-14', '2027-08-16', 'B')] }],
    };

    const text = buildText(scenario, { range: { startDate: '2027-08-01', endDate: '2027-08-31' } });

    expect(text).toContain('DTSTART;VALUE=DATE:20270814\r\nDTEND;VALUE=DATE:20270817\r\n');
  });

  test('keep their nights before and after the range', () => {
    const text = buildText(untimed, { range: { startDate: '2027-03-03', endDate: '2027-03-09' } });

    expect(describeEvents(text)).toEqual([
      '2027-03-01 2027-03-08 Emma with Alex',
      '2027-03-08 2027-03-15 Emma with Sam',
    ]);
  });

  test('without any handover are split at New Year', () => {
    const text = buildText(alwaysAlex, {
      range: { startDate: '2027-12-01', endDate: '2028-01-31' },
    });

    expect(describeEvents(text)).toEqual([
      '2027-01-01 2028-01-01 Emma with Alex',
      '2028-01-01 2029-01-01 Emma with Alex',
    ]);
  });
});

describe('timed events', () => {
  test('give a handover its floating local time', () => {
    expect(describeEvents(buildText(timed, { range: FIRST_WEEK }))).toContain(
      '2027-03-01T16:00:00 2027-03-01T16:30:00 Handover: Emma to Alex',
    );
  });

  test('give a visit its floating local times', () => {
    expect(describeEvents(buildText(withVisit, { range: FIRST_WEEK }))).toContain(
      '2027-03-03T17:30:00 2027-03-03T20:30:00 Visit: Emma with Sam',
    );
  });
});

describe('for one parent', () => {
  test.each([
    ['A', ['2027-03-01 2027-03-08 Emma with Alex']],
    ['B', ['2027-03-03T17:30:00 2027-03-03T20:30:00 Visit: Emma with Sam']],
  ] as const)('has only the stays and visits of %s', (parent, expectedEvents) => {
    expect(describeEvents(buildText(withVisit, { range: FIRST_WEEK, parent }))).toEqual(
      expectedEvents,
    );
  });

  test('keeps the handover to the other parent', () => {
    expect(describeEvents(buildText(timed, { range: FIRST_WEEK, parent: 'B' }))).toEqual([
      '2027-03-01T16:00:00 2027-03-01T16:30:00 Handover: Emma to Alex',
    ]);
  });
});

describe('reminders', () => {
  test('are absent unless switched on', () => {
    expect(listReminders(buildText(timed))).toEqual([]);
  });

  test.each([
    ['with a time', timed, 'both'],
    ['without a time', untimed, 'both'],
    ['with a time, for one parent', timed, 'A'],
    ['without a time, for one parent', untimed, 'A'],
  ] as const)('are due once, the evening before each handover %s', (_, scenario, parent) => {
    const range = { startDate: '2027-03-01', endDate: '2027-03-14' };

    expect(listReminders(buildText(scenario, { range, parent, includeReminders: true }))).toEqual([
      '2027-02-28T19:00:00 Tomorrow: Emma goes to Alex',
      '2027-03-07T19:00:00 Tomorrow: Emma goes to Sam',
    ]);
  });
});

describe('UIDs', () => {
  function listIdentifiedEvents(text: string) {
    return parseEvents(text).map((event) => `${event.uid} ${event.startDate} ${event.endDate}`);
  }

  test.each([
    ['short stays and visits', full],
    ['no handover', alwaysAlex],
  ])('stay the same in an export of another range, for a plan with %s', (_, scenario) => {
    const longText = buildText(scenario, {
      range: { startDate: '2026-06-01', endDate: '2028-05-31' },
    });
    const shortText = buildText(scenario, {
      range: { startDate: '2027-03-13', endDate: '2027-04-20' },
    });

    expect(listIdentifiedEvents(longText)).toEqual(
      expect.arrayContaining(listIdentifiedEvents(shortText)),
    );
  });

  test('are unique', () => {
    const uids = parseEvents(buildText(full)).map((event) => event.uid);

    expect([...new Set(uids)]).toEqual(uids);
  });

  test('consist of the kind, the date and the child’s id', () => {
    expect(parseEvents(buildText())[0]?.uid).toBe('stay-2027-03-01-child-1');
  });

  test('get a higher sequence number in a later export', () => {
    const laterSource = {
      ...createDocumentSource(untimed),
      createdAt: '2027-03-11T09:00:00+01:00',
    };

    const { text } = buildICalendar(laterSource, {
      range: MARCH,
      parent: 'both',
      includeReminders: false,
    });

    expect(parseEvents(text)[0]?.sequence).toBeGreaterThan(
      Number(parseEvents(buildText())[0]?.sequence),
    );
  });
});

describe('names', () => {
  const scenario = createScenario({
    parentNames: { A: '=Åse, "Å"; A/B \\ 🌻', B: 'Sam' },
    children: [{ name: 'Emma\nEND:VCALENDAR' }],
  });

  test('stay text in an event', () => {
    expect(parseEvents(buildText(scenario))[0]?.summary).toBe(
      'Emma\nEND:VCALENDAR with =Åse, "Å"; A/B \\ 🌻',
    );
  });

  test('stay text in the calendar’s name', () => {
    expect(buildText(scenario)).toContain(
      'X-WR-CALNAME:Emma\\nEND:VCALENDAR · Parenting calendar\r\n',
    );
  });
});

test('contains no comment or reason', () => {
  expect(buildText(typical)).not.toMatch(/away for work|agreed/i);
});
