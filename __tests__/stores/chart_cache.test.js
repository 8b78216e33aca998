import {buildClient, buildId} from '../support/builders';
import {listStoredRecords, storeRecords} from '../support/services';
import {advanceTime, launchStore, relaunchStore} from '../support/store';

/** Stores a cache with the current hash and `chartJson`, so that a test can tell when it is used. */
async function storeCache(chartJson) {
  const {store, services} = await launchStore({
    records: {client: [buildClient()]},
  });
  await store.openWorkspace(buildId(1));
  await advanceTime();
  const [cache] = listStoredRecords(services.storage, 'chartCache');
  await storeRecords(services.storage, {chartCache: [{...cache, chartJson}]});
  return services;
}

async function reopenWorkspace(services) {
  const store = await relaunchStore(services);
  return {store, workspace: await store.openWorkspace(buildId(1))};
}

it('uses a cached chart whose inputs are unchanged', async () => {
  const {workspace} = await reopenWorkspace(
    await storeCache('{"strengthPercent":99}'),
  );

  expect(workspace.chart.strengthPercent).toBe(99);
});

it('recomputes after an app update', async () => {
  const services = await storeCache('{"strengthPercent":99}');

  const {workspace} = await reopenWorkspace({...services, appVersion: '1.0.1'});

  expect(workspace.chart.strengthPercent).toBe(26);
});

it('recomputes when the birth data changes', async () => {
  const {store, workspace} = await reopenWorkspace(
    await storeCache('{"strengthPercent":99}'),
  );

  await store.clients.updateClient(buildId(1), {birthTime: null});

  expect(workspace.chart.strengthPercent).toBe(32);
});

it('recomputes an unreadable cache', async () => {
  const {workspace} = await reopenWorkspace(await storeCache('{"strength'));

  expect(workspace.chart.strengthPercent).toBe(26);
});
