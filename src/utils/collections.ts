/** Groups and their items keep the order of `items`. */
export const groupItems = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> => {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

/** Only the last chunk can be shorter than `chunkSize`. */
export const splitIntoChunks = <Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** The union of two records. `resolveConflict` chooses the value of a key that both have. */
export const mergeRecords = <Value>(
  left: Record<string, Value>,
  right: Record<string, Value>,
  resolveConflict: (leftValue: Value, rightValue: Value) => Value,
): Record<string, Value> => {
  const merged = { ...left };
  for (const [key, value] of Object.entries(right)) {
    merged[key] = key in left ? resolveConflict(left[key], value) : value;
  }
  return merged;
};

/** The first item of each id, leaving out the ids of `excludedItems`. */
export const listDistinctById = <Item extends { id: string }>(
  items: readonly Item[],
  excludedItems: readonly { id: string }[],
): Item[] => {
  const seenIds = new Set(excludedItems.map(item => item.id));
  return items.filter(({ id }) => {
    const isFirst = !seenIds.has(id);
    seenIds.add(id);
    return isFirst;
  });
};

/** `items`, with each replaced by the previous item of its id if their JSON is equal. */
export const reuseUnchangedItems = <Item extends { id: string }>(
  items: readonly Item[],
  previousItems: readonly Item[],
): Item[] => {
  const previousItemsById = new Map(previousItems.map(item => [item.id, item]));
  return items.map(item => {
    const previousItem = previousItemsById.get(item.id);
    return previousItem && JSON.stringify(previousItem) === JSON.stringify(item)
      ? previousItem
      : item;
  });
};
