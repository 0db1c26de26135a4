import { listNotesInRange } from '../database/repositories/noteRepository';
import { getDayRange } from '../domain/dates/dateRange';
import type { LocalDate } from '../domain/dates/types';
import type { Note } from '../domain/family/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDayNotes(childId: string, date: LocalDate): Note[] {
  return useDatabaseQuery(['dayNotes', childId, date], (database) =>
    listNotesInRange(database, childId, getDayRange(date)),
  );
}
