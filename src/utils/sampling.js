// `random` is a function like Math.random. The samplers of es-toolkit cannot be given one.

/** Returns an integer from 0 to `count` − 1. */
export function pickInteger(random, count) {
  return Math.floor(random() * count);
}

export function pickElement(random, elements) {
  return elements[pickInteger(random, elements.length)];
}

/** Returns a copy of `elements` in random order. */
export function shuffleElements(random, elements) {
  return elements
    .map(element => ({element, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({element}) => element);
}
