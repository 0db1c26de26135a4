export const rotationScreens = {};
