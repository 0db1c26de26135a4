export type Run<Value> = { value: Value; startIndex: number; length: number };

/** Run-length encodes `items` by `getValue`, comparing with `===`. */
export function findRuns<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Run<Value>[] {
  const runs: Run<Value>[] = [];
  items.forEach((item, index) => {
    const value = getValue(item);
    const lastRun = runs[runs.length - 1];
    if (lastRun && lastRun.value === value) lastRun.length += 1;
    else runs.push({ value, startIndex: index, length: 1 });
  });
  return runs;
}
