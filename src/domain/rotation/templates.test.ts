import { createCustomCycle } from '../../../preview/scenarios/builders';
import { createCyclePlan } from '../../../test/support/planFixtures';
import { resolveNights } from '../../../test/support/resolveRange';
import type { RotationCycle } from '../schedule/types';
import { getCycleShares, swapParents } from './cycleOperations';
import { createTemplateCycle, getCycleName, TEMPLATE_IDS } from './templates';

function listMarchNights(cycle: RotationCycle) {
  return resolveNights(createCyclePlan(cycle), '2027-03-01', '2027-03-14');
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
  expect(getCycleName(createCustomCycle('AAAAAAA AAAABBA', '2027-03-01'))).toBe('otherWeekend');
});

test('the nights of a template from another weekday are a custom pattern', () => {
  expect(getCycleName(createCustomCycle('AAAABBA', '2027-03-02'))).toBe('custom');
});

test('weekends that match no template have their own name', () => {
  const cycle = { ...createTemplateCycle('oddWeekends', '2027-03-01'), weekendOrdinals: [1, 3] };
  expect(getCycleName(cycle)).toBe('monthlyWeekends');
});
