import {compareStrings} from './text';
import {foldText} from './text_folding';

const VOICING_MARK_PATTERN = /[\u3099\u309A]/g;

/** Follows dictionary order, where voicing only breaks ties: かとう, がもう, かわだ. */
function buildNameKey({familyName, familyNameKana, givenName}) {
  const reading = foldText(familyNameKana ?? familyName);
  const unvoicedReading = reading
    .normalize('NFD')
    .replace(VOICING_MARK_PATTERN, '');
  return `${unvoicedReading} ${reading} ${familyName} ${givenName}`;
}

const ORDERS = {
  lastReading: {
    direction: -1,
    buildKey: client => `${client.lastReadingAt ?? ''} ${client.updatedAt}`,
  },
  name: {direction: 1, buildKey: buildNameKey},
  created: {direction: -1, buildKey: client => client.createdAt},
};

export const CLIENT_SORT_ORDERS = Object.keys(ORDERS);

/** Returns a sorted copy of `clients`. `sortOrder` is one of CLIENT_SORT_ORDERS. */
export function sortClients(clients, sortOrder) {
  const {direction, buildKey} = ORDERS[sortOrder];
  return clients
    .map(client => ({client, key: buildKey(client)}))
    .sort((first, second) => direction * compareStrings(first.key, second.key))
    .map(entry => entry.client);
}
