import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import {buildClient, buildId} from '../support/builders';
import {advanceTime, launchStore, relaunchStore} from '../support/store';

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
