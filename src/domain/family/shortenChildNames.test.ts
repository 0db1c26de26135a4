import { shortenChildNames } from './shortenChildNames';

test('shortens a long name to its first word', () => {
  const children = [{ name: 'Emma Wilhelmine Østergaard' }, { name: 'Noah Lee' }];
  expect(shortenChildNames(children)).toEqual([{ name: 'Emma' }, { name: 'Noah Lee' }]);
});

test('keeps long names that start with the same word', () => {
  const children = [{ name: 'Anna Wilhelmine Østergaard' }, { name: 'Anna Margrethe Østergaard' }];
  expect(shortenChildNames(children)).toEqual(children);
});
