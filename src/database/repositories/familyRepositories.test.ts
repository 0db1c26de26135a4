import { createFamilyData } from '../../../test/support/createFamilyData';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { DEFAULT_PREFERENCES } from '../../domain/family/types';
import { copyPlan } from '../../domain/plan/copyPlan';
import { readAllData } from '../readAllData';
import {
  countChildRecords,
  deleteChild,
  insertChild,
  listChildren,
  updateChild,
} from './childRepository';
import { getParents, updateParents } from './parentRepository';
import { getPlan, savePlan } from './planRepository';
import { getPreferences, updatePreferences } from './preferencesRepository';
import { insertFamily } from './setupRepository';

const { parents, children, plans } = createFamilyData();
const [emma] = children;
const [plan] = plans;
const noah = { ...emma, id: 'child-a-noah', name: 'Noah' };
let idCount = 0;
const planCopy = copyPlan(plan, { createId: () => `copy-${++idCount}` });
let database;

describe('before setup', () => {
  beforeEach(async () => {
    database = await createTestDatabase();
  });

  test('there are no parents', () => {
    expect(getParents(database)).toBeNull();
  });

  test('preferences can be changed', () => {
    updatePreferences(database, { language: 'nb' });

    expect(getPreferences(database)).toEqual({ ...DEFAULT_PREFERENCES, language: 'nb' });
  });

  test('setup stores the parents, the child and the plan', () => {
    insertFamily(database, { parents, child: emma, plan });

    expect(readAllData(database)).toMatchObject({ parents, children, plans });
  });
});

describe('after setup', () => {
  beforeEach(async () => {
    database = await createTestDatabase(createFamilyData());
  });

  test('a second setup is rejected', () => {
    const family = { parents, child: { ...noah, planId: planCopy.id }, plan: planCopy };

    expect(() => insertFamily(database, family)).toThrow('UNIQUE');
  });

  test('changing one preference keeps the others', () => {
    updatePreferences(database, { firstWeekday: null });

    expect(getPreferences(database)).toMatchObject({
      firstWeekday: null,
      isHolidayHintDismissed: true,
    });
  });

  test('the parents can exchange colors', () => {
    const A = { ...parents.A, color: parents.B.color };
    const B = { ...parents.B, color: parents.A.color };

    updateParents(database, { A, B });

    expect(getParents(database)).toEqual({ A, B });
  });

  test('saving a plan keeps the order of its holidays', () => {
    const reordered = { ...plan, holidays: [...plan.holidays].reverse() };

    savePlan(database, reordered);

    expect(getPlan(database, plan.id)).toStrictEqual(reordered);
  });

  test('saving a plan deletes the rows that it no longer has', () => {
    const reduced = { ...plan, rotations: [], holidays: plan.holidays.slice(1), visitRules: [] };

    savePlan(database, reduced);

    expect(getPlan(database, plan.id)).toStrictEqual(reduced);
  });

  test('rotations are read in date order', () => {
    savePlan(database, { ...plan, rotations: [...plan.rotations].reverse() });

    expect(getPlan(database, plan.id).rotations).toStrictEqual(plan.rotations);
  });

  test('a plan that breaks a cross-row rule is rejected with its code', () => {
    const rotations = [...plan.rotations, { ...plan.rotations[1], id: 'duplicate' }];

    expect(() => savePlan(database, { ...plan, rotations })).toThrow(
      expect.objectContaining({ code: 'rotationStartTaken' }),
    );
  });

  test('children are listed in the order in which they were added', () => {
    insertChild(database, noah, null);

    expect(listChildren(database)).toEqual([emma, noah]);
  });

  test("counts a child's notes and deviations", () => {
    expect(countChildRecords(database, emma.id)).toEqual({ noteCount: 1, deviationCount: 1 });
  });

  test('deleting a child deletes its records', () => {
    deleteChild(database, emma.id);

    expect(countChildRecords(database, emma.id)).toEqual({ noteCount: 0, deviationCount: 0 });
  });

  test('deleting the selected child clears the selection', () => {
    deleteChild(database, emma.id);

    expect(getPreferences(database).selectedChildId).toBeNull();
  });

  test('a plan is deleted with its last child', () => {
    deleteChild(database, emma.id);

    expect(() => getPlan(database, plan.id)).toThrow('no plan has planId plan-emma');
  });

  test('a plan stays while a sibling uses it', () => {
    insertChild(database, noah, null);

    deleteChild(database, emma.id);

    expect(getPlan(database, plan.id)).toEqual(plan);
  });

  test("giving a child a copy of the plan leaves the sibling's plan as it was", () => {
    insertChild(database, noah, null);

    updateChild(database, { ...noah, planId: planCopy.id }, planCopy);

    expect(readAllData(database).plans).toEqual([plan, planCopy]);
  });

  test("moving a child to a sibling's plan deletes its own", () => {
    insertChild(database, { ...noah, planId: planCopy.id }, planCopy);

    updateChild(database, noah);

    expect(() => getPlan(database, planCopy.id)).toThrow('no plan has planId');
  });
});
