import {v4} from 'uuid';
import {pickInteger} from '../../src/utils/sampling';

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a repeatable substitute for Math.random (the MINSTD generator). `seed` is positive. */
export function createSeededRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;
  return function getRandomNumber() {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}

export function createSeededUuid(random) {
  return v4({
    random: Uint8Array.from({length: 16}, () => pickInteger(random, 256)),
  });
}
