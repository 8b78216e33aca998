import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import {exportBackup, restoreBackup} from '../support/backup';
import {buildClient, buildId} from '../support/builders';
import {
  advanceTime,
  launchProStore,
  launchStore,
  relaunchStore,
} from '../support/store';

describe.each([
  {timeCorrection: 'none'},
  {lateRatHour: 'nextDay'},
  {hiddenStemTable: 'mainOnly'},
  {luckRounding: 'up'},
])('after the change %j', change => {
  const calculationMethod = {...DEFAULT_CALCULATION_METHOD, ...change};

  async function cacheDefaultChart() {
    const {store, services} = await launchStore({
      records: {client: [buildClient()]},
    });
    const workspace = await store.openWorkspace(buildId(1));
    await advanceTime();
    return {store, services, workspace};
  }

  it('recalculates the chart of an open workspace', async () => {
    const {store, workspace} = await cacheDefaultChart();

    store.settings.update({calculationMethod});

    expect(workspace.chart.calculationMethod).toEqual(calculationMethod);
  });

  it('ignores the stored chart after a relaunch', async () => {
    const {store, services, workspace} = await cacheDefaultChart();
    workspace.close();
    await store.settings.update({calculationMethod});

    const relaunchedStore = await relaunchStore(services);
    const {chart} = await relaunchedStore.openWorkspace(buildId(1));

    expect(chart.calculationMethod).toEqual(calculationMethod);
  });
});

describe('after a restore on a phone with the default method', () => {
  const calculationMethod = {
    timeCorrection: 'none',
    lateRatHour: 'nextDay',
    hiddenStemTable: 'mainOnly',
    luckRounding: 'up',
  };
  // In true solar time, this birth is in the 未 hour.
  const records = {client: [buildClient({birthTime: '15:05'})]};

  async function restoreOnOtherPhone() {
    const source = await launchProStore(records);
    await source.store.settings.update({calculationMethod});
    const target = await launchProStore(records);
    const workspace = await target.store.openWorkspace(buildId(1));
    await advanceTime();
    workspace.close();
    await restoreBackup(target, await exportBackup(source));
    return target;
  }

  it('calculates charts with the method of the backup', async () => {
    const {store} = await restoreOnOtherPhone();

    const {chart} = await store.openWorkspace(buildId(1));

    expect(chart.pillars.hour.branch).toBe('申');
  });

  it('keeps the method of the backup after a relaunch', async () => {
    const {services} = await restoreOnOtherPhone();

    const store = await relaunchStore(services);

    expect(store.calculationMethod).toEqual(calculationMethod);
  });
});
