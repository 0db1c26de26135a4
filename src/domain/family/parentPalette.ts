/** The same in light, dark and print. Each has a contrast of 7:1 or more under `#1D1B20` text. */
export const PARENT_PALETTE = [
  { name: 'teal', color: '#70CDC7' },
  { name: 'apricot', color: '#FCCA94' },
  { name: 'sky', color: '#9AD3F5' },
  { name: 'coral', color: '#F89B8B' },
  { name: 'lavender', color: '#CCB9F1' },
  { name: 'lemon', color: '#F6E78A' },
  { name: 'green', color: '#88CE92' },
  { name: 'pink', color: '#F7BFD3' },
  { name: 'blue', color: '#86ABED' },
  { name: 'lime', color: '#CBE79A' },
  { name: 'orchid', color: '#D798D5' },
  { name: 'stone', color: '#C6BCAF' },
] as const;

export const DEFAULT_PARENT_COLORS = { A: PARENT_PALETTE[0].color, B: PARENT_PALETTE[1].color };
