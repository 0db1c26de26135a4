import { parsePattern } from '../../src/domain/rotation/templates';
import type { Holiday, HolidayDateRule, Rotation } from '../../src/domain/schedule/types';
import {
  createCustomHoliday,
  createFixedDates,
  createHoliday,
  createHolidayRule,
  createRotation,
  createScenario,
  createWeekRule,
} from './builders';

const MONDAY = 1;
const THURSDAY = 4;
const SUNDAY = 7;
const LAST = -1;

function createCycle(letters: string, validFrom: string | null = null): Rotation {
  const startDate = validFrom ?? '2027-01-04';
  return createRotation(
    { type: 'custom', startDate, pattern: parsePattern(letters) },
    { validFrom },
  );
}

function createNthWeekday(
  ordinal: number,
  weekday: number,
  month: number,
  [startOffsetDays, endOffsetDays]: [number, number],
): HolidayDateRule {
  return { type: 'nth_weekday', month, weekday, ordinal, startOffsetDays, endOffsetDays };
}

/** Extends the weekend through Sunday night. */
function createMondayHoliday(name: string, ordinal: number, month: number): Holiday {
  const dateRule = createNthWeekday(ordinal, MONDAY, month, [-1, -1]);
  return createCustomHoliday(name, [createHolidayRule(dateRule, 'previous_night')]);
}

/** Every other weekend and one weeknight, three summer weeks, alternating school breaks. */
export const norwegian = createScenario({
  rotations: [createCycle('AABABBA AABAAAA')],
  holidays: [
    createHoliday('christmas', [
      createHolidayRule(createFixedDates('12-22', '01-01'), 'alternate_even_A'),
    ]),
    createHoliday('winter', [createWeekRule(8, 8, 'alternate_even_A')]),
    createHoliday('autumn', [createWeekRule(40, 40, 'alternate_even_B')]),
    createHoliday('easter', [
      createHolidayRule(
        { type: 'easter', startOffsetDays: -8, endOffsetDays: 1 },
        'alternate_even_B',
      ),
    ]),
    createHoliday('summer', [createWeekRule(28, 30, 'B')]),
  ],
});

/** 9/5: Wednesday night in even weeks, Thursday to Monday morning in odd weeks. */
export const danish = createScenario({
  rotations: [
    createRotation({
      type: 'week_parity',
      handoverWeekday: MONDAY,
      pattern: parsePattern('AABAAAA AAABBBB'),
    }),
  ],
});

/** Standard possession: the 1st, 3rd and 5th weekends, Thursday visits and 30 nights in July. */
export const texas = createScenario({
  rotations: [
    createRotation(
      {
        type: 'monthly_weekends',
        weekendOrdinals: [1, 3, 5],
        weekendBasis: 'friday',
        pattern: parsePattern('BBAAAAA AAAAAAA'),
      },
      { handoverTime: '18:00' },
    ),
  ],
  visitRules: [
    {
      parent: 'B',
      startDate: '2026-08-06',
      endDate: null,
      intervalWeeks: 1,
      startTime: '18:00',
      endTime: '20:00',
    },
  ],
  holidays: [
    createCustomHoliday('Mother’s Day weekend', [
      createHolidayRule(createNthWeekday(2, SUNDAY, 5, [-2, -1]), 'A'),
    ]),
    createCustomHoliday('Father’s Day weekend', [
      createHolidayRule(createNthWeekday(3, SUNDAY, 6, [-2, -1]), 'B'),
    ]),
    createCustomHoliday('Thanksgiving', [
      createHolidayRule(createNthWeekday(4, THURSDAY, 11, [-1, 2]), 'alternate_even_A'),
    ]),
    createCustomHoliday('Spring break', [
      createHolidayRule(createNthWeekday(2, MONDAY, 3, [-3, 5]), 'alternate_even_B'),
    ]),
    createMondayHoliday('Martin Luther King Day weekend', 3, 1),
    createMondayHoliday('Presidents’ Day weekend', 3, 2),
    createMondayHoliday('Memorial Day weekend', LAST, 5),
    createMondayHoliday('Labor Day weekend', 1, 9),
    createMondayHoliday('Columbus Day weekend', 2, 10),
    createHoliday('christmas', [
      createHolidayRule(createFixedDates('12-18', '01-02'), 'alternate_even_B', {
        split: { type: 'fixed_date', monthDay: '12-28' },
      }),
    ]),
    createHoliday('summer', [createHolidayRule(createFixedDates('07-01', '07-30'), 'B')]),
  ],
});

/** Every other weekend, a Wednesday visit, a daytime holiday and a later change of schedule. */
export const utah = createScenario({
  rotations: [createCycle('AAAABBA AAAAAAA'), createCycle('AABABBB AABAAAA', '2027-08-30')],
  visitRules: [
    {
      parent: 'B',
      startDate: '2026-08-05',
      endDate: '2027-08-29',
      intervalWeeks: 1,
      startTime: '17:30',
      endTime: '20:30',
    },
  ],
  holidays: [
    createCustomHoliday('Mother’s Day', [
      createHolidayRule(createNthWeekday(2, SUNDAY, 5, [0, 0]), 'A', {
        visitTimes: { startTime: '09:00', endTime: '19:00' },
      }),
    ]),
  ],
});

/** 2-2-5-5 for two siblings, with weekly changes in summer and the winter break split in half. */
export const equalTime = createScenario({
  children: [{ name: 'Emma' }, { name: 'Noah' }],
  rotations: [createCycle('AABBAAA AABBBBB')],
  holidays: [
    createHoliday('winter', [
      createWeekRule(8, 8, 'alternate_even_A', { split: { type: 'half' } }),
    ]),
    createHoliday('summer', [createWeekRule(25, 32, 'A', { split: { type: 'weekly' } })]),
  ],
});
