import type { LocaleSettings } from '../../i18n/createLocalization';

/** Regions whose list separator is a semicolon, in most cases because decimals use a comma. */
const SEMICOLON_REGIONS = [
  'NO SJ SE DK FI AX IS FO GL',
  'DE AT CH LI NL BE LU FR MC ES AD PT IT SM GR CY',
  'EE LV LT PL CZ SK HU SI HR BA RS ME MK AL BG RO MD UA BY RU TR GE AM AZ KZ',
  'BR AR CL CO EC BO PY UY VE CR ZA ID',
].flatMap((group) => group.split(' '));

/**
 * Excel splits a CSV file on the list separator of the computer's region. A `sep=` line is not an
 * alternative: with it Excel ignores the byte order mark and decodes UTF-8 incorrectly.
 */
export function getCsvDelimiter({ regionCode, language }: LocaleSettings): ',' | ';' {
  if (regionCode === null) return language === 'nb' ? ';' : ',';
  return SEMICOLON_REGIONS.includes(regionCode) ? ';' : ',';
}
