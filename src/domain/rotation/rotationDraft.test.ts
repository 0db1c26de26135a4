import { createPlanWithRows, ONE_WEEK_ROTATION } from '../../../test/support/planFixtures';
import { getCyclePattern, swapParents } from './cycleOperations';
import {
  createDefaultDraft,
  createDraft,
  followAppliesFrom,
  selectCustomGrid,
  selectTemplate,
  setCycleLength,
  setStartDate,
  toRotation,
  type RotationDraft,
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

test('the custom grid opens with the nights of the current cycle', () => {
  expect(getNights(customDraft)).toBe('AAAAAAABBBBBBB');
});

test('nights cut off by a shorter cycle return when it grows again', () => {
  expect(getNights(setCycleLength(setCycleLength(customDraft, 1), 10))).toBe('AAAAAAABBB');
});

test.each([0, 57, 1.5, NaN])('a cycle length of %s leaves the nights alone', (cycleLength) => {
  expect(getNights(setCycleLength(customDraft, cycleLength))).toBe('AAAAAAABBBBBBB');
});
