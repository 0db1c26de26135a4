import {
  createCustomCycle,
  createRotation,
  ONE_WEEK_ROTATION,
} from '../../../preview/scenarios/builders';
import { createPlanWithRows } from '../../../test/support/planFixtures';
import { getCyclePattern, swapParents } from './cycleOperations';
import {
  createDefaultDraft,
  createDraft,
  findDraftViolation,
  followAppliesFrom,
  getDraftName,
  getTemplateCycle,
  hasRareOptions,
  type RotationDraft,
  selectCustomGrid,
  selectTemplate,
  setCycleLength,
  setStartDate,
  toRotation,
} from './rotationDraft';
import { parsePattern } from './templates';

const draft = createDefaultDraft('2027-03-10');
const customDraft = selectCustomGrid(draft);
const storedDraft = createDraft(createPlanWithRows().rotations[0], '2027-03-10');

function getNights({ cycle }: RotationDraft) {
  return getCyclePattern(cycle).join('');
}

test('the default is one week each from the Monday of this week', () => {
  expect(draft.cycle).toEqual({
    type: 'one_week',
    startDate: '2027-03-08',
    startParent: 'A',
    handoverWeekday: 1,
  });
});

test('an unedited draft converts back to the stored rotation', () => {
  const [storedRotation] = createPlanWithRows().rotations;
  expect(toRotation(createDraft(storedRotation, '2027-03-10'), null)).toEqual(ONE_WEEK_ROTATION);
});

test.each([
  [null, '2027-03-05'],
  ['2027-02-01', '2027-03-05'],
  ['2027-09-01', '2027-08-27'],
])('with validFrom %s and Friday handovers, templates start on %s', (validFrom, expectedDate) => {
  const rotation = { ...ONE_WEEK_ROTATION, handoverWeekday: 5, validFrom };
  expect(createDraft(rotation, '2027-03-10').chosenDate).toBe(expectedDate);
});

test('a stored pattern that matches no template opens on the custom grid', () => {
  const rotation = createRotation(createCustomCycle('AAB'));
  expect(createDraft(rotation, '2027-03-10').customGrid).toEqual({
    cycleLength: 3,
    removedNights: [],
  });
});

test('the nights of a template on the custom grid are named custom', () => {
  expect(getDraftName(selectCustomGrid(selectTemplate(draft, 'fourThree')))).toBe('custom');
});

test('a start date does not move a cycle that follows the calendar', () => {
  const parityDraft = selectTemplate(draft, 'evenOddWeeks');
  expect(setStartDate(parityDraft, '2027-03-12').cycle).toEqual(parityDraft.cycle);
});

test('the handover weekday follows the start date', () => {
  expect(setStartDate(draft, '2027-03-12').cycle).toMatchObject({ handoverWeekday: 5 });
});

test('a handover weekday that the user set stays when the start date changes', () => {
  const fridayDraft = { ...draft, cycle: { ...ONE_WEEK_ROTATION, handoverWeekday: 5 } };
  expect(setStartDate(fridayDraft, '2027-03-10').cycle).toMatchObject({ handoverWeekday: 5 });
});

test('a template stays on its weekdays when the start date changes', () => {
  const templateDraft = selectTemplate(draft, 'everyWeekend');
  expect(setStartDate(templateDraft, '2027-03-17').cycle).toMatchObject({
    startDate: '2027-03-15',
  });
});

test('a custom grid starts on the chosen date itself', () => {
  expect(setStartDate(customDraft, '2027-03-17').cycle).toMatchObject({ startDate: '2027-03-17' });
});

test('choosing another template keeps the parent who starts', () => {
  const swappedDraft = { ...draft, cycle: swapParents(draft.cycle) };
  expect(getNights(selectTemplate(swappedDraft, 'fourThree'))).toBe('BBBBAAA');
});

test('choosing a template after weekends of the month keeps the parent with the most nights', () => {
  expect(getNights(selectTemplate(selectTemplate(draft, 'oddWeekends'), 'fourThree'))).toBe(
    'AAAABBB',
  );
});

test.each(['twoWeeks', 'evenOddWeeks'] as const)(
  'choosing %s keeps the handover weekday',
  (templateId) => {
    const fridayDraft = { ...draft, cycle: { ...ONE_WEEK_ROTATION, handoverWeekday: 5 } };
    expect(selectTemplate(fridayDraft, templateId).cycle).toMatchObject({ handoverWeekday: 5 });
  },
);

test('choosing another template keeps the parent with the most nights, whoever starts', () => {
  const cycle = { type: 'custom', startDate: '2027-03-08', pattern: parsePattern('BAA') } as const;
  expect(getNights(selectTemplate({ ...draft, cycle }, 'fourThree'))).toBe('AAAABBB');
});

test('choosing the current template changes nothing', () => {
  expect(selectTemplate(draft, 'oneWeek')).toBe(draft);
});

test('the current template is offered with its edits', () => {
  expect(getTemplateCycle({ ...draft, cycle: ONE_WEEK_ROTATION }, 'oneWeek')).toBe(
    ONE_WEEK_ROTATION,
  );
});

test('choosing even and odd weeks keeps a handover weekday that follows the start date', () => {
  const fridayDraft = setStartDate(draft, '2027-03-12');
  expect(selectTemplate(fridayDraft, 'evenOddWeeks').cycle).toMatchObject({ handoverWeekday: 5 });
});

test('choosing two weeks each takes the handover weekday from the chosen date', () => {
  const wednesdayDraft = followAppliesFrom(storedDraft, '2027-09-01');
  expect(selectTemplate(wednesdayDraft, 'twoWeeks').cycle).toMatchObject({ handoverWeekday: 3 });
});

test('choosing even and odd weeks after a pattern hands over on Monday', () => {
  expect(selectTemplate(customDraft, 'evenOddWeeks').cycle).toMatchObject({ handoverWeekday: 1 });
});

test('returning to the stored template restores the stored cycle', () => {
  const browsedDraft = selectTemplate(storedDraft, 'twoTwoThree');
  expect(selectTemplate(browsedDraft, 'oneWeek')).toEqual(storedDraft);
});

test('returning to the stored template keeps a start date that the user set', () => {
  const movedDraft = setStartDate(selectTemplate(storedDraft, 'twoTwoThree'), '2027-04-05');
  expect(selectTemplate(movedDraft, 'oneWeek').cycle).toMatchObject({ startDate: '2027-04-05' });
});

describe('followAppliesFrom', () => {
  test.each([
    ['keeps the start date of the stored rotation', storedDraft, '2027-01-04'],
    ['moves the start date of a first rotation', draft, '2027-09-01'],
    [
      'keeps a start date that the user set before choosing a template',
      selectTemplate(setStartDate(draft, '2027-04-05'), 'twoWeeks'),
      '2027-04-05',
    ],
    [
      'moves the start date of a chosen template',
      selectTemplate(storedDraft, 'twoTwoThree'),
      '2027-08-30',
    ],
    ['keeps a start date that the user set', setStartDate(storedDraft, '2027-04-05'), '2027-04-05'],
  ])('%s', (_, editedDraft, startDate) => {
    expect(followAppliesFrom(editedDraft, '2027-09-01').cycle).toMatchObject({ startDate });
  });
});

test('a start date that the user set outlasts Applies from and a later template', () => {
  const movedDraft = followAppliesFrom(setStartDate(draft, '2027-04-05'), '2027-09-01');
  expect(selectTemplate(movedDraft, 'twoWeeks').cycle).toMatchObject({ startDate: '2027-04-05' });
});

test('the custom grid opens with the nights of the current cycle', () => {
  expect(getNights(customDraft)).toBe('AAAAAAABBBBBBB');
});

test('nights cut off by a shorter cycle return when it grows again', () => {
  expect(getNights(setCycleLength(setCycleLength(customDraft, 1), 10))).toBe('AAAAAAABBB');
});

test.each([0, 57, 1.5, NaN])('a cycle length of %s leaves the nights alone', (cycleLength) => {
  expect(getNights(setCycleLength(customDraft, cycleLength))).toBe('AAAAAAABBBBBBB');
});

test('the custom grid keeps the start date of the current cycle', () => {
  expect(selectCustomGrid(storedDraft).cycle).toMatchObject({ startDate: '2027-01-04' });
});

test('choosing the custom grid again changes nothing', () => {
  expect(selectCustomGrid(customDraft)).toBe(customDraft);
});

test('added nights go to the parent of the last night', () => {
  const shortDraft = selectCustomGrid({ ...draft, cycle: createCustomCycle('AAB') });
  expect(getNights(setCycleLength(shortDraft, 5))).toBe('AABBB');
});

test('a template has no cycle length to set', () => {
  const templateDraft = selectTemplate(draft, 'fourThree');
  expect(setCycleLength(templateDraft, 10)).toBe(templateDraft);
});

test.each([
  ['the default', draft, null],
  ['a cycle length of 56', setCycleLength(customDraft, 56), null],
  ['a cycle length of 57', setCycleLength(customDraft, 57), 'cycleLengthOutOfRange'],
  ['a start in 1989', setStartDate(draft, '1989-12-31'), 'dateOutOfRange'],
])('findDraftViolation for %s', (_, editedDraft, expectedCode) => {
  expect(findDraftViolation(editedDraft)).toBe(expectedCode);
});

describe('hasRareOptions', () => {
  const weekendCycle = selectTemplate(draft, 'oddWeekends').cycle;

  test.each([
    [false, 'the default', {}],
    [true, 'a handover time', { handoverTime: '16:00' }],
    [true, 'its own handover weekday', { cycle: { ...ONE_WEEK_ROTATION, handoverWeekday: 5 } }],
    [false, 'weekends counted by Friday', { cycle: weekendCycle }],
    [true, 'full weekends', { cycle: { ...weekendCycle, weekendBasis: 'full_weekend' } }],
  ])('is %s for %s', (expectedResult, _, fields) => {
    expect(hasRareOptions({ ...draft, ...fields })).toBe(expectedResult);
  });
});
