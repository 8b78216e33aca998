import {
  buildClient,
  buildHistoryEntry,
  buildId,
  buildNote,
  buildPartner,
} from '../support/builders';
import {launchStore} from '../support/store';

const records = {
  client: [
    buildClient(),
    buildPartner(),
    buildClient({
      id: buildId(3),
      familyName: '渡邊',
      givenName: '和子',
      familyNameKana: null,
    }),
  ],
  note: [buildNote({body: 'カフェを開きたい。Zoom希望。'})],
  historyEntry: [
    buildHistoryEntry({clientId: buildId(2), summary: '転職の時期'}),
  ],
};

function searchFamilyNames({clientSearch}, query) {
  clientSearch.setQuery(query);
  return clientSearch.results.map(({client}) => client.familyName);
}

it.each([
  ['渡辺', ['渡邊']],
  ['高橋', ['髙橋']],
  ['澤田\u3000惠美', ['沢田']],
  ['ﾀｶﾊｼ', ['髙橋']],
  ['かふぇ', ['沢田']],
  ['ＺＯＯＭ', ['沢田']],
  ['転職', ['髙橋']],
  ['昭和61年9月20日', ['髙橋']],
  ['S63.5.17', ['沢田', '渡邊']],
  ['１９８６０９２０', ['髙橋']],
  ['61/9/20', []],
  ['.*', []],
  ['null', []],
])('finds for %s the clients %j', async (query, expected) => {
  const {store} = await launchStore({records});

  expect(searchFamilyNames(store, query)).toEqual(expected);
});

it.each([
  ['留学', ['沢田']],
  ['カフェ', []],
])(
  'after a note is rewritten finds for %s the clients %j',
  async (query, expected) => {
    const {store} = await launchStore({records});
    const {journal} = await store.openWorkspace(buildId(1));

    await journal.updateNote(buildId(101), '留学したい。');

    expect(searchFamilyNames(store, query)).toEqual(expected);
  },
);

describe('with two notes of one client', () => {
  const twoNoteRecords = {
    client: [buildClient()],
    note: [
      buildNote({id: buildId(101), body: '春に\n留学'}),
      buildNote({id: buildId(102), body: '秋に\n転職'}),
    ],
  };

  it('does not match across the two', async () => {
    const {store} = await launchStore({records: twoNoteRecords});

    expect(searchFamilyNames(store, '留学\n秋に')).toEqual([]);
  });

  it('finds the note that matches', async () => {
    const {store} = await launchStore({records: twoNoteRecords});

    expect(store.searchIndex.findEntry(buildId(1), '転職')).toMatchObject({
      type: 'note',
      id: buildId(102),
    });
  });

  it('keeps the second searchable when the first is rewritten', async () => {
    const {store} = await launchStore({records: twoNoteRecords});
    const {journal} = await store.openWorkspace(buildId(1));

    await journal.updateNote(buildId(101), '開業');

    expect(store.searchIndex.findEntry(buildId(1), '転職').id).toBe(
      buildId(102),
    );
  });
});

it('reports an index that could not be built', async () => {
  const {store, services} = await launchStore({records});
  services.storage.fault = 'unreadable';

  await store.searchIndex.build();

  expect(store.searchIndex.status).toBe('failed');
});

it.each([
  ['61/9/20', 'ambiguousYear'],
  ['平成2年2月30日', 'impossibleDate'],
  ['1999/9/9', null],
  ['山田', null],
])('gives the unmatched query %s the dateError %s', async (query, expected) => {
  const {store} = await launchStore({records});

  store.clientSearch.setQuery(query);

  expect(store.clientSearch.dateError).toBe(expected);
});
