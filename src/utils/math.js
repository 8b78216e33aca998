/** Returns `value` modulo `divisor`, from 0 to `divisor`, also when `value` is negative. */
export function floorMod(value, divisor) {
  return value - divisor * Math.floor(value / divisor);
}
