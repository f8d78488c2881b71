/** Splits `items` into consecutive runs, between each pair for which `isBoundary` is true. */
export function splitRuns<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1], item)) {
      runs.push([item]);
    } else {
      runs[runs.length - 1].push(item);
    }
  });
  return runs;
}
