/** Returns one non-empty array per distinct `key`, keeping the order of `items`. */
export function groupByKey<Item extends { key: string }>(items: Item[]): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.key);
    if (group) group.push(item);
    else groups.set(item.key, [item]);
  }
  return Array.from(groups.values());
}
