export const WEEKEND_ORDINALS = [
  { ordinal: 1, labelKey: 'rotation.weekends.ordinals.first' },
  { ordinal: 2, labelKey: 'rotation.weekends.ordinals.second' },
  { ordinal: 3, labelKey: 'rotation.weekends.ordinals.third' },
  { ordinal: 4, labelKey: 'rotation.weekends.ordinals.fourth' },
  { ordinal: 5, labelKey: 'rotation.weekends.ordinals.fifth' },
] as const;
