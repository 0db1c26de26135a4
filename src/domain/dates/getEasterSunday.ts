import { createEpochDay } from './epochDay';
import type { EpochDay } from './types';
import { getEpochWeekStart, SUNDAY } from './weeks';

/** Days from 21 March to the paschal full moon, by the Gregorian computus. */
function getFullMoonOffset(year: number): number {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const offset = (19 * metonicYear + 15 + solarCorrection - lunarCorrection) % 30;
  // The computus moves 19 April to 18 April, and 18 April to 17 April late in the Metonic cycle.
  const isMovedBack = offset === 29 || (offset === 28 && metonicYear > 10);
  return isMovedBack ? offset - 1 : offset;
}

/** Western Easter: the first Sunday after the paschal full moon. */
export function getEasterSunday(year: number): EpochDay {
  const fullMoon = createEpochDay(year, 3, 21) + getFullMoonOffset(year);
  return getEpochWeekStart(fullMoon + 7, SUNDAY);
}
