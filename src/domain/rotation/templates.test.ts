import { buildCyclePlan, resolveNights } from '../../../test/support/scheduleBuilders';
import type { RotationCycle } from '../schedule/types';
import { alignCycle, getCycleShares, shiftByWeek, swapParents } from './cycleOperations';
import { findNextWeek53 } from './findNextWeek53';
import { createTemplateCycle, getCycleName, parsePattern, TEMPLATE_IDS } from './templates';

function listMarchNights(cycle: RotationCycle) {
  return resolveNights(buildCyclePlan(cycle), '2027-03-01', '2027-03-14');
}

function createCustomCycle(pattern: string, startDate = '2027-03-01') {
  return { type: 'custom', startDate, pattern: parsePattern(pattern) } as const;
}

// 1 March 2027 is the Monday of week 9.
describe.each([
  ['oneWeek', 'AAAAAAABBBBBBB', 50, 50],
  ['twoWeeks', 'AAAAAAAAAAAAAA', 50, 50],
  ['evenOddWeeks', 'BBBBBBBAAAAAAA', 50, 50],
  ['twoTwoThree', 'AABBAAABBAABBB', 50, 50],
  ['twoTwoFiveFive', 'AABBAAAAABBBBB', 50, 50],
  ['fiveTwoTwoFive', 'AAAAABBAABBBBB', 50, 50],
  ['threeFourFourThree', 'AAABBBBAAAABBB', 50, 50],
  ['fourThree', 'AAAABBBAAAABBB', 57, 43],
  ['nineFive', 'AABAAAAAAABBBB', 64, 36],
  ['tenFour', 'AAAABBBBAAAAAA', 71, 29],
  ['everyWeekend', 'AAAABBAAAAABBA', 71, 29],
  ['otherWeekend', 'AAAABBAAAAAAAA', 86, 14],
  ['otherLongWeekend', 'AAAABBBAAAAAAA', 79, 21],
  ['otherWeekendAndWeeknight', 'AABABBAAABAAAA', 71, 29],
  ['oddWeekends', 'AAAABBAAAAAAAA', 85, 15],
  ['evenWeekends', 'AAAAAAAAAAABBA', 87, 13],
] as const)('template %s', (templateId, expectedNights, A, B) => {
  const cycle = createTemplateCycle(templateId, '2027-03-01');

  test(`gives ${expectedNights} from Monday 1 March 2027`, () => {
    expect(listMarchNights(cycle)).toBe(expectedNights);
  });

  test(`has the shares ${A} and ${B}`, () => {
    expect(getCycleShares(cycle)).toEqual({ A, B });
  });
});

test('a custom template starts on the Monday on or before the chosen date', () => {
  expect(createTemplateCycle('twoTwoThree', '2027-03-07')).toMatchObject({
    startDate: '2027-03-01',
  });
});

test.each(TEMPLATE_IDS)('%s keeps its name with swapped parents', (templateId) => {
  expect(getCycleName(swapParents(createTemplateCycle(templateId, '2027-03-01')))).toBe(templateId);
});

test('a template keeps its name when shifted by a week', () => {
  expect(getCycleName(createCustomCycle('AAAAAAA AAAABBA'))).toBe('otherWeekend');
});

test('the nights of a template from another weekday are a custom pattern', () => {
  expect(getCycleName(createCustomCycle('AAAABBA', '2027-03-02'))).toBe('custom');
});

test('swapParents gives every night to the other parent', () => {
  expect(listMarchNights(swapParents(createCustomCycle('AAAABBA')))).toBe('BBBBAABBBBBAAB');
});

test.each([
  ['AAAABBA AAAAAAA', 'AAAAAAAAAAABBA'],
  ['BAA', 'ABAABAABAABAAB'],
])('shiftByWeek moves the nights of %s seven days later', (pattern, expectedNights) => {
  expect(listMarchNights(shiftByWeek(createCustomCycle(pattern)))).toBe(expectedNights);
});

test.each([
  ['2026-06-01', 1, '2026-12-28', '2027-01-10'],
  ['2027-01-10', 1, '2026-12-28', '2027-01-10'],
  ['2027-01-11', 1, '2032-12-27', '2033-01-09'],
  ['2027-01-11', 5, '2027-01-01', '2027-01-14'],
])(
  'the next week 53 on %s with handover weekday %i starts on %s',
  (date, weekday, startDate, endDate) => {
    expect(findNextWeek53(date, weekday)).toEqual({ startDate, endDate });
  },
);

test.each([
  ['2027-03-10', '2027-03-10'],
  ['2027-03-12', '2027-03-10'],
  ['2027-02-28', '2027-02-26'],
])('alignCycle to %s starts a 3-night cycle from 1 March on %s', (date, startDate) => {
  expect(alignCycle(createCustomCycle('AAB'), date)).toEqual(createCustomCycle('AAB', startDate));
});
