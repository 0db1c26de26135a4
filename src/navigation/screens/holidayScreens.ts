export const holidayScreens = {};
