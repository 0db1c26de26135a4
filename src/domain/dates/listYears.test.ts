import { listYears } from './listYears';

test.each([
  [2027, [2027, 2028, 2029]],
  [1989, [1990, 1991]],
  [2098, [2098, 2099]],
])('the supported years among 3 from %i are %j', (firstYear, expectedYears) => {
  expect(listYears(firstYear, 3)).toEqual(expectedYears);
});
