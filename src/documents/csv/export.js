import Papa from 'papaparse';
import {POSITIONS} from '../../bazi/cycle';
import {formatPlaceName} from '../../locales/formatters';
import {BYTE_ORDER_MARK} from '../../utils/file_signatures';
import {escapeTextCell} from './text_cells';

const EXPORTED_FIELDS = [
  'familyName',
  'givenName',
  'familyNameKana',
  'sex',
  'birthDate',
  'birthTime',
  'prefecture',
  'municipality',
  'addressDetail',
];

function formatLine(cells) {
  return `${Papa.unparse([cells])}\r\n`;
}

/** Returns the first line of an export. Without its BOM, Japanese Excel decodes it as CP932. */
export function formatHeaderLine(t) {
  return (
    BYTE_ORDER_MARK +
    formatLine([
      ...EXPORTED_FIELDS.map(field => t(`csv.fields.${field}`)),
      ...POSITIONS.map(position => t(`terms.pillar.${position}`)),
    ])
  );
}

/** Returns the line of `client`, with the `pillars` of its chart. */
export function formatClientLine(t, client, {pillars}) {
  return formatLine([
    escapeTextCell(client.familyName),
    escapeTextCell(client.givenName),
    escapeTextCell(client.familyNameKana ?? ''),
    t(`clients.sex.${client.sex}`),
    client.birthDate,
    client.birthTime,
    formatPlaceName(t, client.prefectureCode),
    client.municipalityCode && formatPlaceName(t, client.municipalityCode),
    escapeTextCell(client.addressDetail ?? ''),
    ...POSITIONS.map(position => pillars[position]).map(
      pillar => pillar && pillar.stem + pillar.branch,
    ),
  ]);
}
