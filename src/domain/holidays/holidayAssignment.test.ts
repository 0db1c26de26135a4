import { createAssignment, getAssignedParent, getAssignmentMode } from './holidayAssignment';

const ALTERNATIONS = [
  ['A', 2026, 'alternate_even_A'],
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

test.each([
  ['fixed', 'B'],
  ['previous_night', 'previous_night'],
])('the mode %s with B is %s', (mode, expectedAssignment) => {
  expect(createAssignment(mode, 'B', 2027)).toBe(expectedAssignment);
});

test.each([
  ['A', 'fixed'],
  ['B', 'fixed'],
  ['alternate_even_A', 'alternate'],
  ['previous_night', 'previous_night'],
])('the mode of %s is %s', (assignment, expectedMode) => {
  expect(getAssignmentMode(assignment)).toBe(expectedMode);
});
