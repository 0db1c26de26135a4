import {
  createDeviation,
  createHoliday,
  createHolidayRule,
  createNote,
  createPeriod,
  createRotation,
  createScenario,
  createWeekRule,
} from './builders';

const deviations = [
  createDeviation('2026-10-20', '2026-10-21', 'A', {
    reason: 'agreed',
    comment: 'Sam on a course',
  }),
  createDeviation('2027-01-09', '2027-01-09', 'A'),
  createDeviation('2027-01-18', '2027-01-20', 'B', { comment: 'Had a fever and stayed put' }),
  createDeviation('2027-02-05', '2027-02-07', 'A', {
    reason: 'agreed',
    comment: 'Grandmother’s birthday',
  }),
  createDeviation('2027-03-02', '2027-03-03', 'B', {
    reason: 'agreed',
    comment: 'Alex away for work',
  }),
];

const emmaNotes = [
  createNote('2027-01-18', 'Fever', '38.9 in the evening. Home from school until Wednesday.'),
  createNote('2027-02-11', '', 'Needs new indoor shoes, size 33.'),
  createNote('2027-03-02', 'Swimming bag', 'Left at school, bring it on Thursday.'),
  createNote('2027-03-08', 'Parents’ evening', 'Reading is going well. Practise the times tables.'),
  createNote('2027-03-16', 'Dentist at 14:30', 'Pick up from school at 14:00. Café afterwards.'),
];

/** One week each with a Friday handover. Sam has 5 to 11 March 2027. */
export const typical = createScenario({
  children: [
    { name: 'Emma', birthDate: '2018-06-14', deviations, notes: emmaNotes },
    {
      name: 'Noah',
      birthDate: '2021-09-03',
      deviations: deviations.slice(-2),
      notes: [createNote('2027-03-05', 'Nursery photo day', 'Wear the green jumper.')],
    },
  ],
  rotations: [
    createRotation(
      { type: 'one_week', startDate: '2026-08-07', startParent: 'B', handoverWeekday: 5 },
      { handoverTime: '16:00' },
    ),
  ],
  holidays: [
    createHoliday(
      'christmas',
      [],
      [
        createPeriod('2026-12-20', '2027-01-01', 'B', { splitDate: '2026-12-27' }),
        createPeriod('2027-12-20', '2028-01-01', 'A', { splitDate: '2027-12-27' }),
      ],
    ),
    createHoliday('winter', [createWeekRule(8, 8, 'alternate_even_A')]),
    createHoliday('autumn', [createWeekRule(40, 40, 'alternate_even_B')]),
    createHoliday('easter', [
      createHolidayRule(
        { type: 'easter', startOffsetDays: -8, endOffsetDays: 1 },
        'alternate_even_A',
        { split: { type: 'half' } },
      ),
    ]),
    createHoliday('summer', [createWeekRule(27, 29, 'A'), createWeekRule(30, 32, 'B')]),
  ],
});
