export type Group<Item> = [Item, ...Item[]];

/** Returns each key with its items, both in order of first appearance. */
export function groupBy<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [string, Group<Item>][] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}
