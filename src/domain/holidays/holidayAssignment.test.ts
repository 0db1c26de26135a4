import { createAssignment, getAssignedParent } from './holidayAssignment';

const ALTERNATIONS = [
  ['A', 2027, 'alternate_even_B'],
  ['A', 2028, 'alternate_even_A'],
  ['B', 2027, 'alternate_even_A'],
  ['B', 2028, 'alternate_even_B'],
];

test.each(ALTERNATIONS)('alternating with %s in %i is %s', (parent, year, expectedAssignment) => {
  expect(createAssignment('alternate', parent, year)).toBe(expectedAssignment);
});

test.each(ALTERNATIONS)('%s is first in %i under %s', (expectedParent, year, assignment) => {
  expect(getAssignedParent(assignment, year)).toBe(expectedParent);
});
