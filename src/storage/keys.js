// A key is `<collection path>/<id>`. A collection path is one of:
//   device/<type>
//   <generation>/<type>
//   <generation>/<type>/<clientId>
// Keys hold no client data, because native error messages can quote them.
import {RECORD_TYPES} from './record_types';

export const DEVICE_PREFIX = 'device';
const SINGLE_RECORD_ID = 'main';

export function buildCollectionPath(generation, type, clientId) {
  switch (RECORD_TYPES[type].scope) {
    case 'device':
      return `${DEVICE_PREFIX}/${type}`;
    case 'client':
      return `${generation}/${type}/${clientId}`;
    default:
      return `${generation}/${type}`;
  }
}

export function parseCollectionPath(collectionPath) {
  const [prefix, type, clientId] = collectionPath.split('/');
  return {prefix, type, clientId};
}

/** Returns whether `path`, a key or a collection path, holds user data outside `generation`. */
export function isOfOtherGeneration(path, generation) {
  return (
    !path.startsWith(`${generation}/`) && !path.startsWith(`${DEVICE_PREFIX}/`)
  );
}

/** `identity` is the record, or an object with its id field and `clientId`. */
export function buildRecordKey(generation, type, identity) {
  const {idField} = RECORD_TYPES[type];
  const id = idField ? identity[idField] : SINGLE_RECORD_ID;
  return `${buildCollectionPath(generation, type, identity.clientId)}/${id}`;
}
