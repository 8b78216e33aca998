import Database from '../../src/storage/Database';
import {SEXES} from '../../src/storage/schemas/client';
import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  toDateString,
  toTimeString,
  toWallTime,
} from '../../src/utils/dates';
import {listAllMunicipalities} from '../../src/utils/places';
import {pickInteger, pickItem} from '../../src/utils/sampling';
import {buildNoteText} from './note_text';
import {createSeededRandom, createSeededUuid} from './random';
import {
  FAMILY_NAMES,
  FEATURED_CLIENTS,
  GIVEN_NAMES,
  NOTE_SENTENCES,
  READING_SUMMARIES,
} from './sample_text';

const RECORDS_PER_CLIENT = 10;
const NOTE_LENGTH = 400;
const DAYS_BETWEEN_READINGS = 45;
const EARLIEST_BIRTH = toWallTime('1940-01-01');
const BIRTH_RANGE_MINUTES = 68 * 365 * 24 * 60;
const UNKNOWN_TIME_RATE = 0.2;

const municipalities = listAllMunicipalities();

function pickClientRow(random) {
  const [familyName, familyNameKana] = pickItem(random, FAMILY_NAMES);
  const sex = pickItem(random, SEXES);
  const birth =
    EARLIEST_BIRTH + pickInteger(random, BIRTH_RANGE_MINUTES) * MS_PER_MINUTE;
  return [
    familyName,
    pickItem(random, GIVEN_NAMES[sex]),
    familyNameKana,
    sex,
    toDateString(birth),
    random() < UNKNOWN_TIME_RATE ? null : toTimeString(birth),
    pickItem(random, municipalities).code,
  ];
}

function buildClientEntries(random, clientIndex, now) {
  const isFeatured = clientIndex < FEATURED_CLIENTS.length;
  const [
    familyName,
    givenName,
    familyNameKana,
    sex,
    birthDate,
    birthTime,
    municipalityCode,
  ] = isFeatured ? FEATURED_CLIENTS[clientIndex] : pickClientRow(random);
  const clientId = createSeededUuid(random);
  // Each client was last read a day before the previous one, which fixes the list order.
  const timestamps = Array.from(
    {length: RECORDS_PER_CLIENT},
    (_, readingIndex) => {
      const daysAgo = 2 + clientIndex + readingIndex * DAYS_BETWEEN_READINGS;
      return `${toDateString(now - daysAgo * MS_PER_DAY)}T00:00:00.000Z`;
    },
  );

  const client = {
    id: clientId,
    familyName,
    givenName,
    familyNameKana,
    sex,
    birthDate,
    birthTime,
    prefectureCode: municipalityCode.slice(0, 2),
    municipalityCode,
    addressDetail: null,
    createdAt: timestamps[RECORDS_PER_CLIENT - 1],
    updatedAt: timestamps[0],
    lastReadingAt: timestamps[0],
  };
  const notes = timestamps.map(createdAt => ({
    id: createSeededUuid(random),
    clientId,
    body: isFeatured
      ? pickItem(random, NOTE_SENTENCES)
      : buildNoteText(random, NOTE_LENGTH),
    createdAt,
    updatedAt: createdAt,
  }));
  const historyEntries = timestamps.map(createdAt => ({
    id: createSeededUuid(random),
    clientId,
    date: createdAt.slice(0, 10),
    summary: pickItem(random, READING_SUMMARIES),
    partnerClientId: null,
    createdAt,
  }));
  return [
    {type: 'client', record: client},
    ...notes.map(record => ({type: 'note', record})),
    ...historyEntries.map(record => ({type: 'historyEntry', record})),
  ];
}

/** Returns `{type, record}` entries: `clientCount` clients, each with ten notes and ten readings. */
export function buildSampleEntries({clientCount, now, seed = 1}) {
  const random = createSeededRandom(seed);
  return Array.from({length: clientCount}, (_, clientIndex) =>
    buildClientEntries(random, clientIndex, now),
  ).flat();
}

/** Writes the entries of buildSampleEntries(`options`), unless `storage` already has a client. */
export async function seedEmptyStorage(storage, options) {
  const database = new Database(storage);
  await database.open();
  if (database.listKeys('client').length === 0) {
    await database.writeRecords(buildSampleEntries(options));
  }
}
