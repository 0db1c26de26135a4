import type { ParentCounts } from './countNights';

/** Shares with one decimal that add up to 100: B's is 100 minus A's. Both are 0 without nights. */
export function getPercentages(counts: ParentCounts): ParentCounts {
  const nightCount = counts.A + counts.B;
  if (nightCount === 0) return { A: 0, B: 0 };
  const permilleA = Math.round((counts.A * 1000) / nightCount);
  return { A: permilleA / 10, B: (1000 - permilleA) / 10 };
}
