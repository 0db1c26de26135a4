import { danish, equalTime, norwegian, texas, utah } from '../../preview/scenarios/agreements';
import type { FamilyData } from '../../src/domain/family/FamilyData';
import type { Plan } from '../../src/domain/schedule/types';
import { listStays } from '../../src/domain/totals/listStays';
import type { TestApp } from '../support/renderApp';
import { resolveDate, resolveRange } from '../support/resolveRange';
import {
  enterDanishAgreement,
  enterEqualTimeAgreement,
  enterNorwegianAgreement,
  enterTexasAgreement,
  enterUtahAgreement,
} from './enterAgreements';

/** Entering the Texas agreement takes about 100 user steps. */
const ENTRY_TIMEOUT_MS = 180_000;

let family: FamilyData;
let plan: Plan;

/** Enters the agreement through the screens once, for all tests of the enclosing block. */
function enterBeforeAll(enterAgreement: () => Promise<TestApp>) {
  beforeAll(async () => {
    const storedData = (await enterAgreement()).readData();
    if (!storedData) throw new Error(`${enterAgreement.name} stored no family`);
    family = storedData;
    [plan] = family.plans;
  }, ENTRY_TIMEOUT_MS);
}

/** Sam is parent B. Each stay is its first night, or its first and last night as `MM-DD`. */
function formatSamStays(startDate: string, endDate: string) {
  return listStays(resolveRange(plan, startDate, endDate))
    .filter((stay) => stay.parent === 'B')
    .map((stay) => [stay.startDate.slice(5), stay.endDate.slice(5)])
    .map(([first, last]) => (first === last ? first : `${first} to ${last}`))
    .join(', ');
}

function listVisits(startDate: string, endDate: string) {
  return resolveRange(plan, startDate, endDate).flatMap(({ date, visits }) =>
    visits.map(({ parent, startTime, endTime }) => `${date} ${parent} ${startTime}-${endTime}`),
  );
}

/** The parents, visits and handover times from the day of entry until after the next week 53. */
function listSchedule(anyPlan: Plan) {
  return resolveRange(anyPlan, '2027-03-10', '2033-12-31').map(
    ({ date, plannedParent, visits, handoverTime }) => ({
      date,
      plannedParent,
      visits,
      handoverTime,
    }),
  );
}

describe('Norwegian ordinary contact', () => {
  enterBeforeAll(enterNorwegianAgreement);

  test.each([
    ['regular weeks', '2027-04-12', '2027-04-25', '04-14, 04-16 to 04-17, 04-21'],
    ['summer', '2027-07-11', '2027-08-02', '07-12 to 08-01'],
    ['the autumn break of 2027', '2027-10-04', '2027-10-13', '10-13'],
    ['the autumn break of 2028', '2028-10-01', '2028-10-09', '10-02 to 10-08'],
    ['Christmas 2027', '2027-12-21', '2028-01-02', '12-22 to 01-01'],
    ['Christmas 2028', '2028-12-22', '2029-01-03', '01-03'],
    ['the winter break of 2027', '2027-02-21', '2027-03-01', '02-22 to 02-28'],
    ['the winter break of 2028', '2028-02-21', '2028-03-01', '03-01'],
    ['Easter 2027', '2027-03-19', '2027-03-31', '03-19, 03-31'],
    ['Easter 2028', '2028-04-07', '2028-04-18', '04-08 to 04-17'],
  ])('gives Sam the agreed nights in %s', (_, startDate, endDate, expectedStays) => {
    expect(formatSamStays(startDate, endDate)).toBe(expectedStays);
  });

  test('equals its preview scenario', () => {
    expect(listSchedule(plan)).toEqual(listSchedule(norwegian));
  });
});

describe('Danish 9/5', () => {
  enterBeforeAll(enterDanishAgreement);

  test.each([
    ['weeks 10 and 11', '2027-03-08', '2027-03-22', '03-10, 03-18 to 03-21'],
    ['weeks 52 and 53 of 2026', '2026-12-21', '2027-01-03', '12-23, 12-31 to 01-03'],
    ['weeks 1 and 2 of 2033', '2033-01-03', '2033-01-16', '01-06 to 01-09, 01-12'],
  ])('gives Sam the agreed nights in %s', (_, startDate, endDate, expectedStays) => {
    expect(formatSamStays(startDate, endDate)).toBe(expectedStays);
  });

  test('equals its preview scenario', () => {
    expect(listSchedule(plan)).toEqual(listSchedule(danish));
  });
});

describe('Texas standard possession', () => {
  enterBeforeAll(enterTexasAgreement);

  test.each([
    ['April', '2027-04-01', '2027-05-02', '04-02 to 04-03, 04-16 to 04-17, 04-30 to 05-01'],
    ['July', '2030-06-24', '2030-08-01', '07-01 to 07-30'],
    ['Thanksgiving 2027', '2027-11-22', '2027-11-30', '11-24 to 11-27'],
    ['Thanksgiving 2028', '2028-11-20', '2028-12-02', '12-01 to 12-02'],
    ['the spring break of 2027', '2027-03-01', '2027-03-21', '03-19 to 03-20'],
    ['the spring break of 2028', '2028-03-06', '2028-03-23', '03-10 to 03-18'],
    ['Christmas 2027', '2027-12-18', '2028-01-05', '12-28 to 01-02'],
    ['Christmas 2028', '2028-12-18', '2029-01-03', '12-18 to 12-27'],
    ['a 1st weekend with Mother’s Day', '2027-05-03', '2027-05-23', '05-21 to 05-22'],
    ['a 2nd weekend with Father’s Day', '2030-06-10', '2030-06-20', '06-14 to 06-15'],
    ['a 1st weekend before Labor Day', '2027-09-01', '2027-09-09', '09-03 to 09-05'],
    ['a 4th weekend before Memorial Day', '2027-05-24', '2027-06-06', '06-04 to 06-05'],
  ])('gives Sam the agreed nights in %s', (_, startDate, endDate, expectedStays) => {
    expect(formatSamStays(startDate, endDate)).toBe(expectedStays);
  });

  test('gives Sam a visit each Thursday', () => {
    expect(listVisits('2027-04-01', '2027-04-14')).toEqual([
      '2027-04-01 B 18:00-20:00',
      '2027-04-08 B 18:00-20:00',
    ]);
  });

  test.each(['2027-04-02', '2027-04-04'])('hands over at 18:00 on %s', (date) => {
    expect(resolveDate(plan, date)).toMatchObject({ isHandover: true, handoverTime: '18:00' });
  });

  test('equals its preview scenario', () => {
    expect(listSchedule(plan)).toEqual(listSchedule(texas));
  });
});

describe('Utah-style minimum', () => {
  enterBeforeAll(enterUtahAgreement);

  test.each([
    ['the first schedule', '2027-08-02', '2027-08-29', '08-06 to 08-07, 08-20 to 08-21'],
    ['the new schedule', '2027-08-30', '2027-09-12', '09-01, 09-03 to 09-05, 09-08'],
  ])('gives Sam the agreed nights in %s', (_, startDate, endDate, expectedStays) => {
    expect(formatSamStays(startDate, endDate)).toBe(expectedStays);
  });

  test('gives Sam a visit each Wednesday until the new schedule', () => {
    expect(listVisits('2027-08-16', '2027-09-12')).toEqual([
      '2027-08-18 B 17:30-20:30',
      '2027-08-25 B 17:30-20:30',
    ]);
  });

  test('gives Alex the daytime of a Mother’s Day in Sam’s weekend', () => {
    expect(listVisits('2028-05-08', '2028-05-21')).toEqual(['2028-05-14 A 09:00-19:00']);
  });

  test('equals its preview scenario', () => {
    expect(listSchedule(plan)).toEqual(listSchedule(utah));
  });
});

describe('Equal time', () => {
  enterBeforeAll(enterEqualTimeAgreement);

  test.each([
    ['regular weeks', '2027-04-12', '2027-04-26', '04-14 to 04-15, 04-21 to 04-25'],
    ['early summer', '2027-06-21', '2027-07-19', '06-28 to 07-04, 07-12 to 07-18'],
    ['late summer', '2027-07-19', '2027-08-16', '07-26 to 08-01, 08-09 to 08-15'],
    ['the winter break of 2027', '2027-02-22', '2027-02-28', '02-22 to 02-25'],
    ['the winter break of 2028', '2028-02-21', '2028-02-27', '02-25 to 02-27'],
  ])('gives Sam the agreed nights in %s', (_, startDate, endDate, expectedStays) => {
    expect(formatSamStays(startDate, endDate)).toBe(expectedStays);
  });

  test('applies to both siblings', () => {
    const [{ id: planId }] = family.plans;
    expect(family.children).toMatchObject([
      { name: 'Emma', planId },
      { name: 'Noah', planId },
    ]);
  });

  test('equals its preview scenario', () => {
    expect(listSchedule(plan)).toEqual(listSchedule(equalTime));
  });
});
