/** The items that do not fit into `maxTotalBytes` when the newest are kept. */
export function selectOverflow<Item extends { sizeBytes: number }>(
  items: Item[],
  getTimeMs: (item: Item) => number,
  maxTotalBytes: number,
): Item[] {
  const newestFirst = [...items].sort((first, second) => getTimeMs(second) - getTimeMs(first));
  let totalBytes = 0;
  return newestFirst.filter((item) => {
    totalBytes += item.sizeBytes;
    return totalBytes > maxTotalBytes;
  });
}
