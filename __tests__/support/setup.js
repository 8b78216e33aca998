// Every test starts at noon on 8 January 2027 in the device's time zone, with fake timers.
beforeEach(() => {
  // mobx-state-tree settles each flow through queueMicrotask.
  jest.useFakeTimers({
    now: new Date(2027, 0, 8, 12),
    doNotFake: ['queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});
