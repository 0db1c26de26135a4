import type { LocalDate } from '../domain/dates/types';
import { countDaysBetween } from '../domain/dates/localDate';

/** A copy of `items`, oldest first. */
export function sortByDate<Item>(items: Item[], getDate: (item: Item) => LocalDate): Item[] {
  return [...items].sort((first, second) => countDaysBetween(getDate(second), getDate(first)));
}
