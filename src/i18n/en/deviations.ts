export const deviations = {};
