import { listNamesOnPlan, listPlanSiblingNames } from './planSharing';

const emma = { id: 'emma', name: 'Emma', planId: 'shared' };
const children = [
  emma,
  { id: 'noah', name: 'Noah', planId: 'shared' },
  { id: 'ida', name: 'Ida', planId: 'own' },
];

test('listNamesOnPlan names the children of that plan', () => {
  expect(listNamesOnPlan(children, 'shared')).toEqual(['Emma', 'Noah']);
});

test('listPlanSiblingNames leaves out the child itself', () => {
  expect(listPlanSiblingNames(children, emma)).toEqual(['Noah']);
});
