export const calendarScreens = {};
export function CalendarTab(): null {
  return null;
}
