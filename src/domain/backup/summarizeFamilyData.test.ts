import { createFamilyData } from '../../../test/support/createFamilyData';
import { summarizeFamilyData } from './summarizeFamilyData';

test('names the family and counts its records', () => {
  expect(summarizeFamilyData(createFamilyData({ notes: [] }))).toMatchObject({
    parents: { A: { name: 'Alex' }, B: { name: 'Sam' } },
    childNames: ['Emma'],
    deviationCount: 1,
    noteCount: 0,
  });
});
