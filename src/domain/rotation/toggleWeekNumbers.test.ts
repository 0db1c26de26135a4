import { getCyclePattern } from './cycleOperations';
import { createDefaultDraft, selectTemplate, setStartDate } from './rotationDraft';
import { createTemplateCycle, parsePattern } from './templates';
import { canToggleWeekNumbers, toggleWeekNumbers } from './toggleWeekNumbers';

const EVEN_WEEK_DATE = '2027-03-10';
const ODD_WEEK_DATE = '2027-03-17';

function createNineFiveDraft(today: string) {
  return selectTemplate(createDefaultDraft(today), 'nineFive');
}

test.each([
  ['nineFive', true],
  ['evenOddWeeks', true],
  ['fourThree', false],
  ['oneWeek', false],
  ['oddWeekends', false],
] as const)('canToggleWeekNumbers for %s is %s', (templateId, expectedResult) => {
  expect(canToggleWeekNumbers(createTemplateCycle(templateId, '2027-03-08'))).toBe(expectedResult);
});

test.each([
  [EVEN_WEEK_DATE, 'AABAAAA AAABBBB'],
  [ODD_WEEK_DATE, 'AAABBBB AABAAAA'],
])('a 9/5 pattern from the week of %s lists its even week first', (date, expectedPattern) => {
  expect(toggleWeekNumbers(createNineFiveDraft(date), date).cycle).toEqual({
    type: 'week_parity',
    handoverWeekday: 1,
    pattern: parsePattern(expectedPattern),
  });
});

test('a pattern that started before a week 53 keeps the nights of the current week', () => {
  const draft = setStartDate(createNineFiveDraft(EVEN_WEEK_DATE), '2026-12-14');
  const { cycle } = toggleWeekNumbers(draft, EVEN_WEEK_DATE);
  expect(getCyclePattern(cycle).join('')).toBe('AABAAAAAAABBBB');
});

test.each([EVEN_WEEK_DATE, ODD_WEEK_DATE])('toggling twice on %s restores the draft', (date) => {
  const draft = createNineFiveDraft(date);
  expect(toggleWeekNumbers(toggleWeekNumbers(draft, date), date)).toEqual(draft);
});

test('a pattern of 7 nights is not converted', () => {
  const draft = selectTemplate(createDefaultDraft(EVEN_WEEK_DATE), 'fourThree');
  expect(toggleWeekNumbers(draft, EVEN_WEEK_DATE)).toBe(draft);
});
