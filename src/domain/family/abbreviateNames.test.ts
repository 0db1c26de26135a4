import { abbreviateNames, getInitials } from './abbreviateNames';

describe('abbreviateNames', () => {
  test('keeps names that fit', () => {
    expect(abbreviateNames({ A: 'Alex', B: 'Marian' }, 6)).toEqual({ A: 'Alex', B: 'Marian' });
  });

  test('keeps the first word when it fits', () => {
    expect(abbreviateNames({ A: 'Alex Johnson', B: 'Sam' }, 6).A).toBe('Alex');
  });

  test.each([
    ['Jo Ann', 'Jo Ann'],
    ['Marian Smith', 'Marian'],
  ])('fills maxLength exactly with %s as %s', (name, expectedLabel) => {
    expect(abbreviateNames({ A: name, B: 'Sam' }, 6).A).toBe(expectedLabel);
  });

  test('extends only the longer name when one name starts the other', () => {
    expect(abbreviateNames({ A: 'Kim', B: 'Kim Larsen' }, 6)).toEqual({ A: 'Kim', B: 'Kim…L' });
  });

  test('truncates a long word with an ellipsis', () => {
    expect(abbreviateNames({ A: 'Alexandra', B: 'Sam' }, 6).A).toBe('Alexa…');
  });

  test('ends equal labels with the first character that differs', () => {
    expect(abbreviateNames({ A: 'Christian', B: 'Christopher' }, 6)).toEqual({
      A: 'Chri…i',
      B: 'Chri…o',
    });
  });

  test('numbers equal names', () => {
    expect(abbreviateNames({ A: 'Kim', B: 'Kim' }, 6)).toEqual({ A: 'Kim…1', B: 'Kim…2' });
  });
});

test.each([
  ['alex', 'Øyvind', { A: 'A', B: 'Ø' }],
  ['Mum', 'Mark', { A: 'Mu', B: 'Ma' }],
  [' alex', '', { A: 'A', B: '' }],
  ['Kim', 'Kim', { A: 'K1', B: 'K2' }],
  ['👩🏽‍🦱 Mum', '🇳🇴 Dad', { A: '👩🏽‍🦱', B: '🇳🇴' }],
])('the initials of %s and %s are %j', (A, B, expectedInitials) => {
  expect(getInitials({ A, B })).toEqual(expectedInitials);
});
