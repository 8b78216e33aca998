/** The birth whose pillars are 戊辰 丁巳 壬申 丁未. */
export function buildBirthInput(overrides) {
  return {
    birthDate: '1988-05-17',
    birthTime: '14:30',
    sex: 'female',
    longitude: 130.4,
    ...overrides,
  };
}

export function buildClientFields(overrides) {
  return {
    familyName: '沢田',
    givenName: '恵美',
    familyNameKana: 'さわだ',
    sex: 'female',
    birthDate: '1988-05-17',
    birthTime: '14:30',
    prefectureCode: '40',
    municipalityCode: '40130',
    addressDetail: null,
    ...overrides,
  };
}

/** Returns a valid UUID that ends in `number`. */
export function buildId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

const TIMESTAMP = '2026-10-12T12:00:00.000Z';

/** The default client has the id buildId(1), and owns the default note and history entry. */
export function buildClient(overrides) {
  return {
    id: buildId(1),
    ...buildClientFields(),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    lastReadingAt: null,
    ...overrides,
  };
}

/** A second client, with the id buildId(2) and the pillars 丙寅 丁酉 丁卯 丙午. */
export function buildPartner(overrides) {
  return buildClient({
    id: buildId(2),
    familyName: '髙橋',
    givenName: '直樹',
    familyNameKana: 'たかはし',
    sex: 'male',
    birthDate: '1986-09-20',
    birthTime: '12:10',
    prefectureCode: '13',
    municipalityCode: '13104',
    ...overrides,
  });
}

export function buildNote(overrides) {
  return {
    id: buildId(101),
    clientId: buildId(1),
    body: '働き方を考え直している。',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildHistoryEntry(overrides) {
  return {
    id: buildId(201),
    clientId: buildId(1),
    date: '2026-04-03',
    summary: '転職の時期について。',
    partnerClientId: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
