import type { Scenario } from './builders';

export type FamilyNames = { A: string; B: string; children: string[] };

/** Each has 40 characters, the limit. */
export const LONG_NAMES: FamilyNames = {
  A: 'Alexandra-Margrethe Østergaard-Lindqvist',
  B: 'Samuel Kristoffer Bjørnstjerne Aasgaarde',
  children: [
    'Emmanuelle Wilhelmine Østergaard-Aasgård',
    'Noah Maximilian Theodor Østergaard-Næsse',
    'Olivia Charlotte Amalie Østergaard-Næsse',
    'Lucas Sebastian Fredrik Østergaard-Næsse',
  ],
};

/** Text that HTML, CSV, iCalendar and file names must escape. */
export const SPECIAL_NAMES: FamilyNames = {
  A: '<b>Alexandra</b> "Alex" O\'Brien & Søn 🌻',
  B: '=Samuel; "Sam", Åsgård/Næss \\ <i>Jr.</i>',
  children: ['<b>Emma</b> "Emmy" Østergaard/O\'Brien 🦄'],
};

/** A child with no entry in `names` keeps its name. */
export function renameFamily(scenario: Scenario, names: FamilyNames): Scenario {
  return {
    ...scenario,
    parentNames: { A: names.A, B: names.B },
    children: scenario.children.map((child, index) => ({
      ...child,
      name: names.children[index] ?? child.name,
    })),
  };
}
