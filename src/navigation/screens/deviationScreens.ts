export const deviationScreens = {};
export function DeviationsTab(): null {
  return null;
}
