import { toEpochRange } from '../dates/epochRange';
import { parsePattern } from '../rotation/templates';
import { listCycleParents } from './listCycleParents';

test('a cycle of whole weeks is clipped to the range', () => {
  const cycle = {
    type: 'week_parity',
    handoverWeekday: 1,
    pattern: parsePattern('AAAAAAA BBBBBBB'),
  };
  const range = toEpochRange({ startDate: '2027-01-10', endDate: '2027-01-12' });
  expect(listCycleParents(cycle, range)).toEqual(['B', 'A', 'A']);
});
