import {delay} from 'es-toolkit/promise/delay';

/**
 * Calls `visit` for each of `items`. After items whose `getCost` adds up to `costPerBatch`, it
 * yields to the event loop, so that long work does not block touches and rendering.
 */
export async function forEachInBatches(
  items,
  visit,
  {costPerBatch, getCost = () => 1},
) {
  let batchCost = 0;
  for (const item of items) {
    visit(item);
    batchCost += getCost(item);
    if (batchCost >= costPerBatch) {
      batchCost = 0;
      await delay(0);
    }
  }
}
