import {DEFAULT_CALCULATION_METHOD} from '../../src/bazi/calculation_method';
import i18n from '../../src/locales/i18n';
import {exportBackup, restoreBackup} from '../support/backup';
import {buildClient, buildId, buildPartner} from '../support/builders';
import {listStoredRecords, storeRecords} from '../support/services';
import {launchProStore, relaunchStore} from '../support/store';

const t = i18n.getFixedT('en');
const CUSTOM_TEXT = {headline: 'My headline', body: 'My reading'};

async function openWording(store, clientId = buildId(1)) {
  return (await store.openWorkspace(clientId)).report.wording;
}

function getWorkTopic(wording) {
  return wording.describeTopics(t).find(({id}) => id === 'work');
}

async function launchWithEdits() {
  const {store, services} = await launchProStore({
    client: [buildClient(), buildPartner()],
  });
  const wording = await openWording(store);
  await wording.saveMessage('Thank you');
  await wording.rewriteTopic(getWorkTopic(wording), CUSTOM_TEXT);
  return {store, services, wording};
}

function changeMethod(store, changes) {
  return store.settings.update({
    calculationMethod: {...DEFAULT_CALCULATION_METHOD, ...changes},
  });
}

it('keeps the message and a rewrite, unmarked, across an app update', async () => {
  const {services} = await launchWithEdits();

  const wording = await openWording(
    await relaunchStore({...services, appVersion: '2.0.0'}),
  );

  expect(wording.message).toBe('Thank you');
  expect(getWorkTopic(wording)).toMatchObject({
    ...CUSTOM_TEXT,
    needsReview: false,
  });
});

it('carries the message and a rewrite through a backup', async () => {
  const zipBytes = await exportBackup(await launchWithEdits());
  const app = await launchProStore();

  await restoreBackup(app, zipBytes);

  const wording = await openWording(app.store);
  expect(wording.message).toBe('Thank you');
  expect(getWorkTopic(wording)).toMatchObject(CUSTOM_TEXT);
});

it('gives another client none of the edits', async () => {
  const {store} = await launchWithEdits();

  const {message, topicEdits} = await openWording(store, buildId(2));

  expect({message, topicEdits}).toEqual({message: null, topicEdits: []});
});

it.each(['reportMessage', 'topicEdit'])(
  'deletes each %s with its client',
  async type => {
    const {store, services} = await launchWithEdits();

    await store.clients.deleteClient(buildId(1));

    expect(listStoredRecords(services.storage, type)).toEqual([]);
  },
);

it('removes the record of a blank message', async () => {
  const {services, wording} = await launchWithEdits();

  await wording.saveMessage(' \n');

  expect(listStoredRecords(services.storage, 'reportMessage')).toEqual([]);
});

it('removes the record of a topic that is reset', async () => {
  const {services, wording} = await launchWithEdits();

  await wording.resetTopic('work');

  expect(listStoredRecords(services.storage, 'topicEdit')).toEqual([]);
});

it('stores null for text that equals the original', async () => {
  const {services, wording} = await launchWithEdits();
  const topic = getWorkTopic(wording);

  await wording.rewriteTopic(topic, {...topic.original, headline: 'Mine'});

  expect(listStoredRecords(services.storage, 'topicEdit')).toMatchObject([
    {headline: 'Mine', body: null},
  ]);
});

it('keeps a rewrite while its topic is left out', async () => {
  const {wording} = await launchWithEdits();

  await wording.setTopicOmitted('work', true);
  await wording.setTopicOmitted('work', false);

  expect(getWorkTopic(wording)).toMatchObject(CUSTOM_TEXT);
});

it.each([
  [{birthDate: '1988-05-18'}, true],
  [{birthTime: '03:00'}, true],
  [{birthTime: null}, true],
  [{sex: 'male'}, true],
  [{birthTime: '14:31'}, false],
  [{familyName: '山田'}, false],
])(
  'after the client change %j has needsReview %s',
  async (changes, expected) => {
    const {services} = await launchWithEdits();
    await storeRecords(services.storage, {client: [buildClient(changes)]});

    const wording = await openWording(await relaunchStore(services));

    expect(getWorkTopic(wording).needsReview).toBe(expected);
  },
);

it.each([
  [{hiddenStemTable: 'mainOnly'}, true],
  [{luckRounding: 'up'}, true],
  [{lateRatHour: 'nextDay'}, false],
])(
  'after the method change %j has needsReview %s',
  async (changes, expected) => {
    const {store, wording} = await launchWithEdits();

    await changeMethod(store, changes);

    expect(getWorkTopic(wording).needsReview).toBe(expected);
  },
);

it.each([
  ['marking it reviewed', false, wording => wording.markTopicReviewed('work')],
  [
    'saving it again',
    false,
    wording => wording.rewriteTopic(getWorkTopic(wording), CUSTOM_TEXT),
  ],
  ['leaving it out', true, wording => wording.setTopicOmitted('work', true)],
])(
  'after %s, a marked topic has needsReview %s',
  async (description, expected, runAction) => {
    const {store, wording} = await launchWithEdits();
    await changeMethod(store, {hiddenStemTable: 'mainOnly'});

    await runAction(wording);

    expect(getWorkTopic(wording).needsReview).toBe(expected);
  },
);
