import { MONDAY, SUNDAY, THURSDAY } from '../../src/domain/dates/weeks';
import {
  createFixedDatesRule,
  createNthWeekdayRule,
  LAST_ORDINAL,
} from '../../src/domain/holidays/dateRules';
import { parsePattern } from '../../src/domain/rotation/templates';
import type { Holiday, Rotation } from '../../src/domain/schedule/types';
import {
  createCustomCycle,
  createCustomHoliday,
  createHoliday,
  createHolidayRule,
  createRotation,
  createScenario,
  createWeekRule,
} from './builders';

function createCycle(letters: string, validFrom: string | null = null): Rotation {
  return createRotation(createCustomCycle(letters, validFrom ?? undefined), { validFrom });
}

/** Extends the weekend through Sunday night. */
function createMondayHoliday(name: string, ordinal: number, month: number): Holiday {
  const dateRule = createNthWeekdayRule(ordinal, MONDAY, month, [-1, -1]);
  return createCustomHoliday(name, [createHolidayRule(dateRule, 'previous_night')]);
}

/** Every other weekend and one weeknight, three summer weeks, alternating school breaks. */
export const norwegian = createScenario({
  rotations: [createCycle('AABABBA AABAAAA')],
  holidays: [
    createHoliday('christmas', [
      createHolidayRule(createFixedDatesRule('12-22', '01-01'), 'alternate_even_A'),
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
      createHolidayRule(createNthWeekdayRule(2, SUNDAY, 5, [-2, -1]), 'A'),
    ]),
    createCustomHoliday('Father’s Day weekend', [
      createHolidayRule(createNthWeekdayRule(3, SUNDAY, 6, [-2, -1]), 'B'),
    ]),
    createCustomHoliday('Thanksgiving', [
      createHolidayRule(createNthWeekdayRule(4, THURSDAY, 11, [-1, 2]), 'alternate_even_A'),
    ]),
    createCustomHoliday('Spring break', [
      createHolidayRule(createNthWeekdayRule(2, MONDAY, 3, [-3, 5]), 'alternate_even_B'),
    ]),
    createMondayHoliday('Martin Luther King Day weekend', 3, 1),
    createMondayHoliday('Presidents’ Day weekend', 3, 2),
    createMondayHoliday('Memorial Day weekend', LAST_ORDINAL, 5),
    createMondayHoliday('Labor Day weekend', 1, 9),
    createMondayHoliday('Columbus Day weekend', 2, 10),
    createHoliday('christmas', [
      createHolidayRule(createFixedDatesRule('12-18', '01-02'), 'alternate_even_B', {
        split: { type: 'fixed_date', monthDay: '12-28' },
      }),
    ]),
    createHoliday('summer', [createHolidayRule(createFixedDatesRule('07-01', '07-30'), 'B')]),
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
      createHolidayRule(createNthWeekdayRule(2, SUNDAY, 5, [0, 0]), 'A', {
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
