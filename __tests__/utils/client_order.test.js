import {sortClients} from '../../src/utils/client_order';
import {buildClient} from '../support/builders';

const clients = [
  buildClient({
    familyNameKana: 'かわだ',
    createdAt: '2026-03-01T00:00:00.000Z',
    lastReadingAt: null,
  }),
  buildClient({
    familyNameKana: 'ガモウ',
    createdAt: '2026-01-01T00:00:00.000Z',
    lastReadingAt: '2026-12-01T00:00:00.000Z',
  }),
  buildClient({
    familyNameKana: 'かとう',
    createdAt: '2026-02-01T00:00:00.000Z',
    lastReadingAt: '2026-06-01T00:00:00.000Z',
  }),
];

it.each([
  ['name', ['かとう', 'ガモウ', 'かわだ']],
  ['created', ['かわだ', 'かとう', 'ガモウ']],
  ['lastReading', ['ガモウ', 'かとう', 'かわだ']],
])('sorts by %s', (sortOrder, expected) => {
  expect(
    sortClients(clients, sortOrder).map(client => client.familyNameKana),
  ).toEqual(expected);
});
