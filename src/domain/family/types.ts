import type { LocalDate, Timestamp } from '../dates/types';
import type { ParentSlot } from './parentSlot';

/** A database row that the user can edit. */
export type Stored<Fields> = Fields & { id: string; createdAt: Timestamp; updatedAt: Timestamp };

/** The clock reading and id source of one write. Domain and database code take both as arguments. */
export type WriteContext = { timestamp: Timestamp; createId: () => string };

export type Parent = { id: string; slot: ParentSlot; name: string; color: string };
export type Parents = Record<ParentSlot, Parent>;

export type ChildFields = { name: string; birthDate: LocalDate | null };
export type Child = ChildFields & { id: string; planId: string; createdAt: Timestamp };

export type NoteFields = { childId: string; date: LocalDate; title: string; body: string };
export type Note = Stored<NoteFields>;

export type Language = 'en' | 'nb';
export type ColorScheme = 'light' | 'dark';

/** `language`, `firstWeekday` and `colorScheme` follow the device while null. */
export type Preferences = {
  selectedChildId: string | null;
  language: Language | null;
  firstWeekday: number | null;
  colorScheme: ColorScheme | null;
  isHolidayHintDismissed: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
  selectedChildId: null,
  language: null,
  firstWeekday: null,
  colorScheme: null,
  isHolidayHintDismissed: false,
};
