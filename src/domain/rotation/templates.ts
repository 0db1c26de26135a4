import isEqual from 'fast-deep-equal';
import type { LocalDate } from '../dates/types';
import { getWeekday, getWeekStart, MONDAY } from '../dates/weeks';
import type { ParentSlot } from '../family/parentSlot';
import type { RotationCycle } from '../schedule/types';
import { shiftByWeek, swapParents } from './cycleOperations';

export const TEMPLATE_GROUPS = {
  equal: [
    'oneWeek',
    'twoWeeks',
    'evenOddWeeks',
    'twoTwoThree',
    'twoTwoFiveFive',
    'fiveTwoTwoFive',
    'threeFourFourThree',
  ],
  unequal: ['fourThree', 'nineFive', 'tenFour'],
  weekends: [
    'otherWeekend',
    'otherLongWeekend',
    'otherWeekendAndWeeknight',
    'everyWeekend',
    'oddWeekends',
    'evenWeekends',
  ],
} as const;

export const TEMPLATE_IDS = Object.values(TEMPLATE_GROUPS).flat();

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** A key of `rotation.names` in the catalogs. */
export type CycleName = TemplateId | 'custom' | 'monthlyWeekends';

/** Nights from Monday. */
const CUSTOM_PATTERNS = {
  twoTwoThree: 'AABBAAA BBAABBB',
  twoTwoFiveFive: 'AABBAAA AABBBBB',
  fiveTwoTwoFive: 'AAAAABB AABBBBB',
  threeFourFourThree: 'AAABBBB AAAABBB',
  fourThree: 'AAAABBB',
  nineFive: 'AABAAAA AAABBBB',
  tenFour: 'AAAABBB BAAAAAA',
  otherWeekend: 'AAAABBA AAAAAAA',
  otherLongWeekend: 'AAAABBB AAAAAAA',
  otherWeekendAndWeeknight: 'AABABBA AABAAAA',
  everyWeekend: 'AAAABBA',
};

/** Reads a text such as `AABBAAA BBAABBB`, ignoring the spaces. */
export function parsePattern(text: string): ParentSlot[] {
  return Array.from(text).filter((letter) => letter === 'A' || letter === 'B');
}

/** Parent A starts, or has the most nights. */
export function createTemplateCycle(templateId: TemplateId, date: LocalDate): RotationCycle {
  const handoverWeekday = getWeekday(date);
  switch (templateId) {
    case 'oneWeek':
      return { type: 'one_week', startDate: date, startParent: 'A', handoverWeekday };
    case 'twoWeeks':
      return { type: 'two_week', startDate: date, startParent: 'A', handoverWeekday };
    case 'evenOddWeeks':
      return {
        type: 'week_parity',
        handoverWeekday: MONDAY,
        pattern: parsePattern('AAAAAAA BBBBBBB'),
      };
    case 'oddWeekends':
    case 'evenWeekends':
      return {
        type: 'monthly_weekends',
        weekendOrdinals: templateId === 'oddWeekends' ? [1, 3, 5] : [2, 4],
        weekendBasis: 'friday',
        pattern: parsePattern('BBAAAAA AAAAAAA'),
      };
    default:
      return {
        type: 'custom',
        startDate: getWeekStart(date, MONDAY),
        pattern: parsePattern(CUSTOM_PATTERNS[templateId]),
      };
  }
}

/** The template that `cycle` came from, also with swapped parents or shifted by a week. */
export function getCycleName(cycle: RotationCycle): CycleName {
  switch (cycle.type) {
    case 'one_week':
      return 'oneWeek';
    case 'two_week':
      return 'twoWeeks';
    case 'week_parity':
      return 'evenOddWeeks';
    case 'monthly_weekends':
      if (isEqual(cycle.weekendOrdinals, [1, 3, 5])) return 'oddWeekends';
      return isEqual(cycle.weekendOrdinals, [2, 4]) ? 'evenWeekends' : 'monthlyWeekends';
    case 'custom': {
      const { type, startDate, pattern } = cycle;
      const cycleFields = { type, startDate, pattern };
      const variants = [cycleFields, shiftByWeek(cycleFields)].flatMap((variant) => [
        variant,
        swapParents(variant),
      ]);
      const matchesVariant = (templateId: TemplateId): boolean =>
        variants.some((variant) => isEqual(variant, createTemplateCycle(templateId, startDate)));
      return TEMPLATE_IDS.find(matchesVariant) ?? 'custom';
    }
  }
}
