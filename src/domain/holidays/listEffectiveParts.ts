import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import type { HolidayOccurrence, OccurrencePart } from '../schedule/listHolidayOccurrences';

type EffectivePart = OccurrencePart & Pick<HolidayOccurrence, 'visitTimes'>;

/**
 * The parts of `occurrences`, without the nights that an earlier occurrence has taken.
 * `occurrences` is sorted by start date. Daytime parts take no night and lose none.
 */
export function listEffectiveParts(occurrences: HolidayOccurrence[]): EffectivePart[] {
  const effectiveParts: EffectivePart[] = [];
  let lastTakenDate: LocalDate = '';
  for (const { parts, visitTimes } of occurrences) {
    for (const part of parts) {
      if (visitTimes) {
        effectiveParts.push({ ...part, visitTimes });
      } else if (part.endDate > lastTakenDate) {
        const startDate =
          part.startDate > lastTakenDate ? part.startDate : addDays(lastTakenDate, 1);
        effectiveParts.push({ ...part, startDate, visitTimes });
        lastTakenDate = part.endDate;
      }
    }
  }
  return effectiveParts;
}
