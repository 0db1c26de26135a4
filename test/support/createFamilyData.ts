import {
  createDeviation,
  createNote,
  createPeriod,
  createVisitRule,
  createWeekRule,
  ONE_WEEK_ROTATION,
} from '../../preview/scenarios/builders';
import type { FamilyData } from '../../src/domain/family/FamilyData';
import type { Note } from '../../src/domain/family/types';
import type { StoredDeviation, StoredPlan } from '../../src/domain/schedule/storedTypes';

const createdAt = '2026-09-01T09:00:00+02:00';
const timestamps = { createdAt, updatedAt: '2026-10-01T18:30:00+02:00' };

export function createStoredNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note-dentist',
    childId: 'child-emma',
    ...createNote('2027-01-12', 'Dentist', 'No cavities. Next check in June.'),
    ...timestamps,
    ...fields,
  };
}

export function createStoredDeviation(fields: Partial<StoredDeviation> = {}): StoredDeviation {
  return {
    id: 'deviation-trip',
    childId: 'child-emma',
    ...createDeviation('2027-01-05', '2027-01-07', 'B', { reason: 'agreed', comment: 'Work trip' }),
    ...timestamps,
    ...fields,
  };
}

/** A plan with a row in every plan table. */
function createFullPlan(): StoredPlan {
  return {
    id: 'plan-emma',
    createdAt,
    rotations: [
      { id: 'rotation-weekly', ...ONE_WEEK_ROTATION, ...timestamps },
      {
        id: 'rotation-custom',
        type: 'custom',
        startDate: '2027-09-06',
        pattern: ['A', 'A', 'B'],
        validFrom: '2027-09-06',
        handoverTime: '17:00',
        ...timestamps,
      },
    ],
    holidays: [
      {
        id: 'holiday-national-day',
        kind: 'custom',
        name: '17. mai',
        rules: [
          {
            id: 'rule-national-day',
            firstYear: 2027,
            lastYear: null,
            dateRule: { type: 'fixed_dates', startMonthDay: '05-17', endMonthDay: '05-17' },
            assignment: 'alternate_even_B',
            split: null,
            visitTimes: { startTime: '09:00', endTime: '19:00' },
            ...timestamps,
          },
        ],
        periods: [],
      },
      {
        id: 'holiday-christmas',
        kind: 'christmas',
        name: null,
        rules: [],
        periods: [
          {
            id: 'period-christmas',
            ...createPeriod('2026-12-20', '2027-01-01', 'B', { splitDate: '2026-12-27' }),
            ...timestamps,
          },
        ],
      },
      {
        id: 'holiday-winter',
        kind: 'winter',
        name: null,
        rules: [
          {
            id: 'rule-winter',
            ...createWeekRule(8, 8, 'alternate_even_A', { split: { type: 'half' } }),
            ...timestamps,
          },
        ],
        periods: [],
      },
      { id: 'holiday-autumn', kind: 'autumn', name: null, rules: [], periods: [] },
      { id: 'holiday-easter', kind: 'easter', name: null, rules: [], periods: [] },
      { id: 'holiday-summer', kind: 'summer', name: null, rules: [], periods: [] },
    ],
    visitRules: [
      {
        id: 'visit-wednesday',
        ...createVisitRule('2027-01-06', { intervalWeeks: 2 }),
        ...timestamps,
      },
    ],
  };
}

/** Alex, Sam and Emma, with one deviation, one note and a row in every family table. */
export function createFamilyData(fields: Partial<FamilyData> = {}): FamilyData {
  return {
    parents: {
      A: { id: 'parent-alex', slot: 'A', name: 'Alex', color: '#70CDC7' },
      B: { id: 'parent-sam', slot: 'B', name: 'Sam', color: '#FCCA94' },
    },
    children: [
      { id: 'child-emma', planId: 'plan-emma', name: 'Emma', birthDate: '2019-04-02', createdAt },
    ],
    plans: [createFullPlan()],
    deviations: [createStoredDeviation()],
    notes: [createStoredNote()],
    preferences: {
      selectedChildId: 'child-emma',
      language: null,
      firstWeekday: 1,
      colorScheme: null,
      isHolidayHintDismissed: true,
    },
    ...fields,
  };
}
