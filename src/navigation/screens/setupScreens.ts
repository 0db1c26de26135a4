export const setupScreens = {};
