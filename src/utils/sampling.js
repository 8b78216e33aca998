// `random` is a function like Math.random. The samplers of es-toolkit cannot be given one.

/** Returns an integer from 0 to `count` − 1. */
export function pickInteger(random, count) {
  return Math.floor(random() * count);
}

export function pickItem(random, items) {
  return items[pickInteger(random, items.length)];
}

/** Returns a copy of `items` in random order. */
export function shuffleItems(random, items) {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}
