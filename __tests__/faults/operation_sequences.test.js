import fc from 'fast-check';
import {
  buildClient,
  buildHistoryEntry,
  buildNote,
  buildPartner,
} from '../support/builders';
import {advanceTime} from '../support/store';
import {
  CLIENT_OPERATIONS,
  DEVICE_OPERATIONS,
  FILE_OPERATIONS,
  JOURNAL_OPERATIONS,
} from './support/operations';
import Simulation from './support/Simulation';
import {launchSlowStore, waitUntilIdle} from './support/slow_store';
import {LATENCY_MS} from './support/SlowStorage';

const OPERATIONS = {
  ...CLIENT_OPERATIONS,
  ...JOURNAL_OPERATIONS,
  ...FILE_OPERATIONS,
  ...DEVICE_OPERATIONS,
};
const INITIAL_RECORDS = {
  client: [
    buildClient({lastReadingAt: '2026-04-03T00:00:00.000Z'}),
    buildPartner(),
  ],
  note: [buildNote()],
  historyEntry: [buildHistoryEntry({date: '2026-04-03'})],
};

function weighOperations(operations, weight) {
  return {arbitrary: fc.constantFrom(...Object.keys(operations)), weight};
}

const stepArbitrary = fc.record(
  {
    name: fc.oneof(
      weighOperations(JOURNAL_OPERATIONS, 5),
      weighOperations(CLIENT_OPERATIONS, 3),
      weighOperations(DEVICE_OPERATIONS, 3),
      weighOperations(FILE_OPERATIONS, 2),
    ),
    number: fc.nat(7),
    // From a full overlap with the next step to longer than the autosave delay.
    pauseMs: fc
      .constantFrom(0, 0, 1, 2, 5, 10, 15)
      .map(callCount => callCount * LATENCY_MS),
  },
  {noNullPrototype: true},
);

async function runSteps(steps) {
  const simulation = new Simulation(
    await launchSlowStore(INITIAL_RECORDS),
    INITIAL_RECORDS,
  );
  await waitUntilIdle(OPERATIONS.openClient(simulation, 0));
  for (const {name, number, pauseMs} of steps) {
    await OPERATIONS[name](simulation, number);
    await advanceTime(pauseMs);
    simulation.observeNoteStatus();
  }
  await OPERATIONS.relaunchApp(simulation, 0);
}

it('loses no saved record and brings back no deleted one, in any sequence of operations and faults', async () => {
  const startTime = Date.now();

  await fc.assert(
    fc
      .asyncProperty(
        fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
        runSteps,
      )
      .beforeEach(() => jest.setSystemTime(startTime)),
    {seed: 1, numRuns: 60},
  );
});
