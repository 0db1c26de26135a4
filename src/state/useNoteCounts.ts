import { countNotesByDate } from '../database/repositories/noteRepository';
import type { DateRange, LocalDate } from '../domain/dates/types';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Holds only the dates of `range` that have a note. */
export function useNoteCounts(childId: string, range: DateRange): ReadonlyMap<LocalDate, number> {
  return useDatabaseQuery(['noteCounts', childId, range], (database) =>
    countNotesByDate(database, childId, range),
  );
}
