import { createFamilyData } from '../../../test/support/createFamilyData';
import { copyPlan } from './copyPlan';

const ID_PATTERN = /"id":"[^"]+"/g;

const [plan] = createFamilyData().plans;
const copy = copyPlan(plan, { createId: () => 'new-id' });

test('every row of the copy has a new id', () => {
  const ids = JSON.stringify(copy).match(ID_PATTERN);

  expect(new Set(ids)).toEqual(new Set(['"id":"new-id"']));
});

test('the copy keeps every other value, creation times included', () => {
  const serializeWithoutIds = (value) => JSON.stringify(value).replaceAll(ID_PATTERN, '');

  expect(serializeWithoutIds(copy)).toBe(serializeWithoutIds(plan));
});
