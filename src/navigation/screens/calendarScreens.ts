import { DayDetailScreen } from '../../features/calendar/day/DayDetailScreen';
import { StatisticsScreen } from '../../features/calendar/statistics/StatisticsScreen';
import { SHEET_OPTIONS } from '../screenOptions';

export { CalendarTab } from '../../features/calendar/CalendarTab';

export const calendarScreens = {
  DayDetail: { screen: DayDetailScreen, options: SHEET_OPTIONS },
  Statistics: StatisticsScreen,
};
