import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { createContextOn, createPlanWithRows } from '../../../test/support/planFixtures';
import { resolveNights } from '../../../test/support/resolveRange';
import type { Rotation } from '../schedule/types';
import {
  applyRotationEdit,
  findRotationEditViolation,
  getDefaultRotationAppliesFrom,
  previewRotationEdit,
  removeRotation,
} from './rotationEdits';

const TODAY = '2027-03-10';
const context = createContextOn(TODAY);
const alwaysB: Rotation = {
  type: 'custom',
  startDate: '2027-01-04',
  pattern: ['B'],
  validFrom: null,
  handoverTime: null,
};
const plan = createPlanWithRows();
const threeVersionPlan = createPlanWithRows({
  rotations: [
    ONE_WEEK_ROTATION,
    { ...alwaysB, validFrom: '2027-02-01' },
    { ...ONE_WEEK_ROTATION, validFrom: '2027-09-01' },
  ],
});

describe('getDefaultRotationAppliesFrom', () => {
  test('is today for the version in force', () => {
    expect(getDefaultRotationAppliesFrom(plan, 'rotation-0', '2027-01-04', TODAY)).toBe(TODAY);
  });

  test('is the edited start date when that is in the future', () => {
    expect(getDefaultRotationAppliesFrom(plan, 'rotation-0', '2027-09-01', TODAY)).toBe(
      '2027-09-01',
    );
  });

  test('is in place for a plan created today', () => {
    const newPlan = createPlanWithRows({}, TODAY);
    expect(getDefaultRotationAppliesFrom(newPlan, 'rotation-0', TODAY, TODAY)).toBeNull();
  });

  test('is in place for a version created today', () => {
    const edit = { rotationId: 'rotation-0', rotation: alwaysB, appliesFrom: TODAY };
    const editedPlan = applyRotationEdit(plan, edit, createContextOn(TODAY));
    expect(getDefaultRotationAppliesFrom(editedPlan, 'new-1', TODAY, TODAY)).toBeNull();
  });

  test.each([
    ['has ended', 'rotation-0'],
    ['has not begun', 'rotation-2'],
  ])('is in place for a version that %s', (_, rotationId) => {
    expect(getDefaultRotationAppliesFrom(threeVersionPlan, rotationId, TODAY, TODAY)).toBeNull();
  });

  test('is today for an added version', () => {
    expect(getDefaultRotationAppliesFrom(plan, null, '2027-01-04', TODAY)).toBe(TODAY);
  });

  test('is all dates for the first rotation of a plan', () => {
    const emptyPlan = createPlanWithRows({ rotations: [] });
    expect(getDefaultRotationAppliesFrom(emptyPlan, null, TODAY, TODAY)).toBeNull();
  });
});

describe('applyRotationEdit', () => {
  test('starts a new version on appliesFrom', () => {
    const edit = { rotationId: 'rotation-0', rotation: alwaysB, appliesFrom: '2027-03-04' };
    const editedPlan = applyRotationEdit(plan, edit, context);
    expect(resolveNights(editedPlan, '2027-03-01', '2027-03-07')).toBe('AAABBBB');
  });

  test('updates the opened row in place for all dates', () => {
    const edit = { rotationId: 'rotation-0', rotation: alwaysB, appliesFrom: null };
    expect(applyRotationEdit(plan, edit, context).rotations).toEqual([
      {
        ...alwaysB,
        id: 'rotation-0',
        createdAt: '2027-01-04T09:00:00+01:00',
        updatedAt: '2027-03-10T09:00:00+01:00',
      },
    ]);
  });

  test('updates in place when appliesFrom is the first date of the opened version', () => {
    const edit = { rotationId: 'rotation-2', rotation: alwaysB, appliesFrom: '2027-09-01' };
    const { rotations } = applyRotationEdit(threeVersionPlan, edit, context);
    expect(rotations.slice(2)).toMatchObject([{ id: 'rotation-2', type: 'custom' }]);
  });

  test('keeps a later version, sorted after the new one', () => {
    const edit = { rotationId: 'rotation-1', rotation: ONE_WEEK_ROTATION, appliesFrom: TODAY };
    const { rotations } = applyRotationEdit(threeVersionPlan, edit, context);
    expect(rotations.map(({ validFrom }) => validFrom)).toEqual([
      null,
      '2027-02-01',
      TODAY,
      '2027-09-01',
    ]);
  });

  test('moves the first date of a version edited in place', () => {
    const rotation = { ...ONE_WEEK_ROTATION, validFrom: '2027-08-16' };
    const edit = { rotationId: 'rotation-2', rotation, appliesFrom: null };
    const { rotations } = applyRotationEdit(threeVersionPlan, edit, context);
    expect(rotations.map(({ validFrom }) => validFrom)).toEqual([null, '2027-02-01', '2027-08-16']);
  });

  test.each([
    ['rotation-0', TODAY],
    ['rotation-0', null],
    [null, TODAY],
  ])('returns the same plan for an unedited form (%s from %s)', (rotationId, appliesFrom) => {
    const edit = { rotationId, rotation: ONE_WEEK_ROTATION, appliesFrom };
    expect(applyRotationEdit(plan, edit, context)).toBe(plan);
  });

  test('adds no version that repeats the one in force on appliesFrom', () => {
    const edit = { rotationId: null, rotation: alwaysB, appliesFrom: TODAY };
    expect(applyRotationEdit(threeVersionPlan, edit, context)).toBe(threeVersionPlan);
  });

  test('adds a version on its own validFrom when appliesFrom is null', () => {
    const edit = {
      rotationId: null,
      rotation: { ...alwaysB, validFrom: TODAY },
      appliesFrom: null,
    };
    const { rotations } = applyRotationEdit(plan, edit, context);
    expect(rotations.map(({ validFrom }) => validFrom)).toEqual([null, TODAY]);
  });

  test('gives the first rotation of a plan no validFrom', () => {
    const edit = { rotationId: null, rotation: alwaysB, appliesFrom: TODAY };
    const { rotations } = applyRotationEdit(createPlanWithRows({ rotations: [] }), edit, context);
    expect(rotations).toMatchObject([{ validFrom: null }]);
  });

  test('throws when another version starts on appliesFrom', () => {
    const edit = { rotationId: null, rotation: alwaysB, appliesFrom: '2027-09-01' };
    expect(() => applyRotationEdit(threeVersionPlan, edit, context)).toThrow('rotationStartTaken');
  });
});

test.each([
  ['2027-01-31', 'appliesFromOutsideVersion'],
  ['2027-02-01', null],
  ['2027-08-31', null],
  ['2027-09-01', 'rotationStartTaken'],
  ['2027-09-02', 'appliesFromOutsideVersion'],
])(
  'an edit of the February to August version from %s has violation %s',
  (appliesFrom, expected) => {
    const edit = { rotationId: 'rotation-1', rotation: alwaysB, appliesFrom };
    expect(findRotationEditViolation(threeVersionPlan, edit)).toBe(expected);
  },
);

describe('removeRotation', () => {
  test('extends the previous version', () => {
    const editedPlan = removeRotation(threeVersionPlan, 'rotation-2', context);
    expect(resolveNights(editedPlan, '2027-09-01', '2027-09-03')).toBe('BBB');
  });

  test('extends the next version when the first is removed', () => {
    const editedPlan = removeRotation(threeVersionPlan, 'rotation-0', context);
    expect(resolveNights(editedPlan, '2027-01-04', '2027-01-06')).toBe('BBB');
  });

  test('leaves the first row untouched when a later one is removed', () => {
    const { rotations } = removeRotation(threeVersionPlan, 'rotation-2', context);
    expect(rotations[0].updatedAt).toBe('2027-01-04T09:00:00+01:00');
  });

  test('keeps the only version', () => {
    expect(removeRotation(plan, 'rotation-0', context)).toBe(plan);
  });
});

describe('previewRotationEdit', () => {
  const rotation = { ...alwaysB, validFrom: '2027-08-16' };

  test.each([
    [
      'adds a version on appliesFrom',
      '2027-10-01',
      [null, '2027-02-01', '2027-09-01', '2027-10-01'],
    ],
    ['replaces the opened version for all dates', null, [null, '2027-02-01', '2027-08-16']],
    [
      'replaces a version that starts on appliesFrom',
      '2027-02-01',
      [null, '2027-02-01', '2027-09-01'],
    ],
  ])('%s', (_, appliesFrom, expectedValidFroms) => {
    const edit = { rotationId: 'rotation-2', rotation, appliesFrom };
    const rotations = previewRotationEdit(threeVersionPlan, edit);
    expect(rotations.map(({ validFrom }) => validFrom)).toEqual(expectedValidFroms);
  });
});
