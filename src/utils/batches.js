import {delay} from 'es-toolkit/promise/delay';

/**
 * Calls `visit` for each of `items`. After items whose `getCost` adds up to `costPerBatch`, it
 * yields to the event loop, so that long work does not block touches and rendering. Before each
 * yield it calls `onProgress` with the fraction of items visited.
 */
export async function forEachInBatches(
  items,
  visit,
  {costPerBatch, getCost = () => 1, onProgress},
) {
  let batchCost = 0;
  let visitedCount = 0;
  for (const item of items) {
    visit(item);
    visitedCount++;
    batchCost += getCost(item);
    if (batchCost >= costPerBatch) {
      batchCost = 0;
      onProgress?.(visitedCount / items.length);
      await delay(0);
    }
  }
}
