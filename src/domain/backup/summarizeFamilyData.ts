import type { FamilyData } from '../family/FamilyData';
import type { Parents } from '../family/types';

export type FamilySummary = {
  parents: Parents;
  childNames: string[];
  deviationCount: number;
  noteCount: number;
};

export function summarizeFamilyData(data: FamilyData): FamilySummary {
  return {
    parents: data.parents,
    childNames: data.children.map((child) => child.name),
    deviationCount: data.deviations.length,
    noteCount: data.notes.length,
  };
}
