import { createCustomCycle } from '../../../preview/scenarios/builders';
import {
  alignCycle,
  findMajorityParent,
  getCyclePattern,
  getCycleShares,
  getFirstParent,
  getFirstWeekday,
  shiftByWeek,
  swapParents,
  toggleNight,
} from './cycleOperations';
import { createTemplateCycle, parsePattern } from './templates';

test('swapParents gives every night to the other parent', () => {
  expect(swapParents(createCustomCycle('AAAABBA'))).toEqual(createCustomCycle('BBBBAAB'));
});

test.each([
  ['AAAABBA AAAAAAA', 'AAAAAAA AAAABBA'],
  ['BAA', 'ABA'],
])('shiftByWeek moves the nights of %s seven days later', (pattern, expectedPattern) => {
  expect(shiftByWeek(createCustomCycle(pattern))).toEqual(createCustomCycle(expectedPattern));
});

test.each([
  ['2027-03-10', '2027-03-10'],
  ['2027-03-12', '2027-03-10'],
  ['2027-02-28', '2027-02-26'],
])('alignCycle to %s starts a 3-night cycle from 1 March on %s', (date, startDate) => {
  expect(alignCycle(createCustomCycle('AAB', '2027-03-01'), date)).toEqual(
    createCustomCycle('AAB', startDate),
  );
});

test('alignCycle leaves a cycle without a start date alone', () => {
  const cycle = createTemplateCycle('evenOddWeeks', '2027-03-01');
  expect(alignCycle(cycle, '2027-03-10')).toBe(cycle);
});

test('toggleNight gives only that night to the other parent', () => {
  expect(toggleNight(createCustomCycle('AAB'), 1)).toEqual(createCustomCycle('ABB'));
});

test('the pattern of two weeks each has 28 nights', () => {
  expect(getCyclePattern(createTemplateCycle('twoWeeks', '2027-03-01'))).toEqual(
    parsePattern('AAAAAAA AAAAAAA BBBBBBB BBBBBBB'),
  );
});

test('the first parent has the first night', () => {
  expect(getFirstParent(createCustomCycle('BAA'))).toBe('B');
});

test.each([
  ['AAB', 'A'],
  ['ABB', 'B'],
  ['AB', null],
])('the majority parent of %s is %s', (pattern, expectedParent) => {
  expect(findMajorityParent(createCustomCycle(pattern))).toBe(expectedParent);
});

test('the shares of a repeating pattern are rounded from one cycle', () => {
  expect(getCycleShares(createCustomCycle('BAAAAAAA'))).toEqual({ A: 88, B: 12 });
});

test('the shares of even and odd weeks include week 53', () => {
  // 10 of 14 nights are 71.4%, and week 53 adds an odd week of A.
  const cycle = {
    type: 'week_parity',
    handoverWeekday: 1,
    pattern: parsePattern('AAABBBB AAAAAAA'),
  };
  expect(getCycleShares(cycle)).toEqual({ A: 72, B: 28 });
});

test('weekends of the month start on Friday', () => {
  expect(getFirstWeekday(createTemplateCycle('oddWeekends', '2027-03-01'))).toBe(5);
});
