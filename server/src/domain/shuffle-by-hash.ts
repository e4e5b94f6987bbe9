import { hash } from 'node:crypto';

/** A deterministic shuffle: sorts `items` by the hash of their keys. */
export function shuffleByHash<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: hash('sha1', getKey(item)) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ item }) => item);
}
