import { AddHolidayScreen } from '../../features/plan/holidays/AddHolidayScreen';
import { ChristmasYearsScreen } from '../../features/plan/holidays/ChristmasYearsScreen';
import { HolidayOrderScreen } from '../../features/plan/holidays/HolidayOrderScreen';
import { HolidayScreen } from '../../features/plan/holidays/HolidayScreen';
import { HolidaysScreen } from '../../features/plan/holidays/HolidaysScreen';
import { HolidayRuleFormScreen } from '../../features/plan/holidays/ruleForm/HolidayRuleFormScreen';
import { HolidayYearFormScreen } from '../../features/plan/holidays/yearForm/HolidayYearFormScreen';
import { FORM_OPTIONS } from '../screenOptions';

export const holidayScreens = {
  Holidays: HolidaysScreen,
  Holiday: HolidayScreen,
  ChristmasYears: ChristmasYearsScreen,
  AddHoliday: { screen: AddHolidayScreen, options: FORM_OPTIONS },
  HolidayOrder: { screen: HolidayOrderScreen, options: FORM_OPTIONS },
  HolidayRuleForm: { screen: HolidayRuleFormScreen, options: FORM_OPTIONS },
  HolidayYearForm: { screen: HolidayYearFormScreen, options: FORM_OPTIONS },
};
