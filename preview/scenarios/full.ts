import { addDays } from '../../src/domain/dates/localDate';
import { parsePattern } from '../../src/domain/rotation/templates';
import type { Deviation } from '../../src/domain/schedule/types';
import {
  createCustomHoliday,
  createDeviation,
  createHolidayRule,
  createNote,
  createRotation,
  createScenario,
  type ScenarioNote,
} from './builders';
import { typical } from './typical';

const DEVIATION_COUNT = 200;
const NOTE_COUNT = 300;
const LONG_TEXT =
  'The train was cancelled, so we agreed by phone to move the handover. School has been told, and the bag with the swimming things and the inhaler goes along. ';
const COMMENTS = ['Away for work', '', LONG_TEXT.repeat(3).trim(), 'Cousin’s birthday party'];
const REASONS = ['agreed', 'swap', 'missed', null, 'agreed'] as const;
const NOTE_TITLES = [
  'Football practice',
  '',
  'Meeting with the class teacher and the school nurse about the new seating plan',
  'Øre og hals',
  'Café with Grandmother',
];

function createNthDeviation(index: number): Deviation {
  const startDate = addDays('2027-03-29', -4 * index);
  return createDeviation(startDate, addDays(startDate, index % 3), index % 2 ? 'A' : 'B', {
    reason: REASONS[index % REASONS.length] ?? null,
    comment: COMMENTS[index % COMMENTS.length] ?? '',
  });
}

/** Three notes share each date. */
function createNthNote(index: number): ScenarioNote {
  const date = addDays('2027-03-30', -4 * Math.floor(index / 3));
  const title = NOTE_TITLES[index % NOTE_TITLES.length] ?? '';
  return createNote(date, title, LONG_TEXT.repeat(1 + (index % 4)).trim());
}

/** Four children, short stays, visits, overlapping holidays, 200 deviations and 300 notes. */
export const full = createScenario({
  createdDate: '2025-01-06',
  children: [
    {
      name: 'Emma',
      birthDate: '2018-06-14',
      deviations: Array.from({ length: DEVIATION_COUNT }, (_, index) => createNthDeviation(index)),
      notes: Array.from({ length: NOTE_COUNT }, (_, index) => createNthNote(index)),
    },
    { name: 'Noah', birthDate: '2021-09-03' },
    { name: 'Olivia', birthDate: '2016-02-29' },
    { name: 'Lucas', birthDate: '2012-11-21', ownPlan: { rotations: typical.rotations } },
  ],
  rotations: [
    ...typical.rotations,
    createRotation(
      { type: 'custom', startDate: '2027-01-04', pattern: parsePattern('AABBAAA BBAABBB') },
      { validFrom: '2027-01-04', handoverTime: '17:30' },
    ),
    createRotation(
      { type: 'week_parity', handoverWeekday: 1, pattern: parsePattern('AAAAAAA BBBBBBB') },
      { validFrom: '2027-08-16' },
    ),
  ],
  holidays: [
    createCustomHoliday('Mother’s Day', [
      createHolidayRule({ type: 'easter', startOffsetDays: -21, endOffsetDays: -21 }, 'B', {
        visitTimes: { startTime: '09:00', endTime: '19:00' },
      }),
    ]),
    createCustomHoliday('Grandparents’ yearly cabin trip in March', [
      createHolidayRule(
        { type: 'fixed_dates', startMonthDay: '03-18', endMonthDay: '03-21' },
        'alternate_even_B',
      ),
    ]),
    ...typical.holidays,
  ],
  visitRules: [
    {
      parent: 'A',
      startDate: '2027-01-07',
      endDate: null,
      intervalWeeks: 1,
      startTime: '15:00',
      endTime: '18:00',
    },
    {
      parent: 'B',
      startDate: '2027-01-05',
      endDate: '2027-06-15',
      intervalWeeks: 2,
      startTime: '17:30',
      endTime: '20:30',
    },
  ],
});
