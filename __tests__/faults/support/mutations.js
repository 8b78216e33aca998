import fc from 'fast-check';

/** Returns an arbitrary of the array `items` with a few ranges replaced by `insertionArbitrary`. */
function createMutationArbitrary(items, insertionArbitrary) {
  const spliceArbitrary = fc.tuple(
    fc.noBias(fc.nat(items.length)),
    fc.nat(3),
    insertionArbitrary,
  );
  return fc
    .array(spliceArbitrary, {minLength: 1, maxLength: 3})
    .map(splices => {
      const mutatedItems = [...items];
      for (const [index, removalCount, insertion] of splices) {
        mutatedItems.splice(index, removalCount, ...insertion);
      }
      return mutatedItems;
    });
}

export function createMutatedBytesArbitrary(bytes) {
  return createMutationArbitrary(
    Array.from(bytes),
    fc.uint8Array({maxLength: 3}),
  ).map(items => Uint8Array.from(items));
}

export function createMutatedTextArbitrary(text) {
  const insertionArbitrary = fc.oneof(
    fc.constantFrom(...text),
    fc.constantFrom(...'0123456789０９〇十百元'),
    fc.constantFrom(
      '',
      ...'",;\t\r\n\0 \u3000\uFEFF/-.:()=?',
      'constructor',
      '__proto__',
    ),
    fc.string({unit: 'binary', maxLength: 2}),
  );
  return createMutationArbitrary(Array.from(text), insertionArbitrary).map(
    characters => characters.join(''),
  );
}
