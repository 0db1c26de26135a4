import { createFamilyData } from '../../../test/support/createFamilyData';
import { copyPlan } from './copyPlan';

const [plan] = createFamilyData().plans;
const copy = copyPlan(plan, { createId: () => 'new-id' });

test('every row of the copy has a new id', () => {
  const ids = JSON.stringify(copy).match(/"id":"[^"]+"/g);

  expect(new Set(ids)).toEqual(new Set(['"id":"new-id"']));
});

test('the copy keeps every other value, creation times included', () => {
  const omitId = (key, value) => (key === 'id' ? undefined : value);

  expect(JSON.stringify(copy, omitId)).toBe(JSON.stringify(plan, omitId));
});
