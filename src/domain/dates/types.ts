/** `YYYY-MM-DD` with no time zone. Lexical order is chronological order. */
export type LocalDate = string;
/** `HH:mm` wall-clock time with no time zone. */
export type LocalTime = string;
/** `MM-DD`. `02-29` means `02-28` in a common year. */
export type MonthDay = string;
/** `YYYY-MM`. */
export type YearMonth = string;
/** `YYYY-MM-DDTHH:mm:ss±HH:mm`: the device's wall-clock time and UTC offset at that instant. */
export type Timestamp = string;
/** Days since 1970-01-01. */
export type EpochDay = number;
/** Both ends are included. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };
export type DateParts = { year: number; month: number; day: number };
