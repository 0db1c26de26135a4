import { createLocalization, getSupportedLanguage } from './createLocalization';
import { englishCatalog } from './en/catalog';
import { norwegianCatalog } from './nb/catalog';

function createForLocale(locale, uses24HourClock = true) {
  const [language, regionCode] = locale.split('-');
  return createLocalization({ language, regionCode, firstWeekday: 1, uses24HourClock });
}

function listPlaceholders(catalog) {
  if (typeof catalog === 'string')
    return [...new Set(catalog.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
  return Object.fromEntries(
    Object.entries(catalog).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('the Norwegian catalog has the keys and placeholders of the English one', () => {
  expect(listPlaceholders(norwegianCatalog)).toEqual(listPlaceholders(englishCatalog));
});

test.each([
  ['nb', 'nb'],
  ['nn', 'nb'],
  ['no', 'nb'],
  ['en', 'en'],
  ['de', 'en'],
])('the device language %s selects %s', (languageCode, expectedLanguage) => {
  expect(getSupportedLanguage(languageCode)).toBe(expectedLanguage);
});

test.each([
  ['en-GB', 'Tuesday 2 March'],
  ['en-US', 'Tuesday, March 2'],
  ['nb-NO', 'tirsdag 2. mars'],
])('%s writes a date as "%s"', (locale, expectedText) => {
  expect(createForLocale(locale).formatDate('2027-03-02', 'weekdayDayMonth')).toBe(expectedText);
});

test('a region with another calendar still gets Gregorian years', () => {
  expect(createForLocale('en-TH').formatMonth('2027-03')).toBe('March 2027');
});

test.each([
  ['en-GB', '2027-03-02', '2027-03-02', '2 March 2027'],
  ['en-GB', '2027-03-02', '2027-03-03', '2–3 March 2027'],
  ['en-US', '2027-03-02', '2027-03-03', 'March 2–3, 2027'],
  ['nb-NO', '2027-03-02', '2027-03-03', '2.–3. mars 2027'],
  ['en-GB', '2027-02-28', '2027-03-03', '28 February – 3 March 2027'],
  ['en-GB', '2026-12-20', '2027-01-01', '20 December 2026 – 1 January 2027'],
])('%s writes %s to %s as "%s"', (locale, startDate, endDate, expectedText) => {
  expect(createForLocale(locale).formatDateRange({ startDate, endDate }, 'date')).toBe(
    expectedText,
  );
});

test.each([
  ['en-GB', true, '00:05', /^00:05$/],
  ['en-US', false, '16:00', /^4:00\sPM$/],
  ['en-US', true, '16:00', /^16:00$/],
])('%s with uses24HourClock %s formats %s', (locale, uses24HourClock, time, expectedPattern) => {
  expect(createForLocale(locale, uses24HourClock).formatTime(time)).toMatch(expectedPattern);
});

test('a stay names its nights and the day of return', () => {
  const stay = { startDate: '2027-05-14', endDate: '2027-05-15' };

  expect(createForLocale('en-GB').formatStay(stay)).toBe('2 nights, back on Sunday 16 May');
});

test('a list joins its last item with "and"', () => {
  expect(createForLocale('en-GB').formatList(['Emma', 'Noah', 'Lea'])).toBe('Emma, Noah and Lea');
});

test('a name with markup and placeholder syntax is interpolated as typed', () => {
  const name = '<b>{{last}} $& $t(common.save)';

  expect(createForLocale('en-GB').formatList([name, 'Noah'])).toBe(`${name} and Noah`);
});
