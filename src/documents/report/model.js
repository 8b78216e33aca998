// A report is plain data whose text is final. html.js and text.js only lay it out.
import {
  formatBirthDateTime,
  formatDate,
  formatFullName,
  formatPlaceName,
  joinParts,
} from '../../locales/formatters';
import {addTemplateCache} from '../../locales/template_cache';
import {buildBalanceBlocks, buildChartBlocks} from './sections/chart';
import {buildCompatibilityBlocks} from './sections/compatibility';
import {buildConditionBlocks} from './sections/conditions';
import {buildMarriageBlocks} from './sections/marriage';
import {buildNameBlocks} from './sections/name';
import {buildLuckBlocks, buildMonthlyBlocks} from './sections/periods';
import {
  buildMessageBlocks,
  buildNoteBlocks,
  buildTopicBlocks,
} from './sections/prose';

/** The sections that a user can choose, in the order in which they print. */
export const REPORT_SECTIONS = [
  'chart',
  'balance',
  'topics',
  'luck',
  'monthly',
  'marriage',
  'compatibility',
  'name',
  'notes',
];

// These follow the chosen sections whenever they have content.
const CLOSING_SECTIONS = ['message', 'conditions'];

const BLOCK_BUILDERS = {
  chart: buildChartBlocks,
  balance: buildBalanceBlocks,
  topics: buildTopicBlocks,
  luck: buildLuckBlocks,
  monthly: buildMonthlyBlocks,
  marriage: buildMarriageBlocks,
  compatibility: buildCompatibilityBlocks,
  name: buildNameBlocks,
  notes: buildNoteBlocks,
  message: buildMessageBlocks,
  conditions: buildConditionBlocks,
};

function formatBirthplace(t, {prefectureCode, municipalityCode}) {
  const prefecture = formatPlaceName(t, prefectureCode);
  if (!municipalityCode) {
    return prefecture;
  }
  const municipality = formatPlaceName(t, municipalityCode);
  return t('report.birthplace', {prefecture, municipality});
}

function buildHeader({t, today, client, businessName, logoDataUri}) {
  return {
    businessName,
    logoDataUri,
    date: formatDate(t, today),
    title: t('report.title'),
    clientName: formatFullName(client),
    honorific: t('report.honorific'),
    birth: joinParts(t, [
      t('report.birth', {dateTime: formatBirthDateTime(t, client)}),
      formatBirthplace(t, client),
    ]),
  };
}

/**
 * Returns `{language, header, sections, disclaimer}`. Each section is `{id, title, blocks}`, and one
 * with nothing to print is left out.
 *
 * @param {object} input
 * @param {Function} input.t The i18next translator of the report's language.
 * @param {string} input.today 'YYYY-MM-DD'.
 * @param {object} input.termEntry The entry of the term month in force.
 * @param {string[]} input.sections Any of REPORT_SECTIONS, in any order.
 * @param {object} input.client
 * @param {object} input.chart From calculateChart.
 * @param {?{client: object, chart: object}} input.partner
 * @param {?object} input.nameAnalysis From analyzeName.
 * @param {object[]} input.notes Note records, in any order.
 * @param {?string} input.businessName
 * @param {?string} input.logoDataUri
 * @param {?string} input.message The practitioner's personal message.
 * @param {object} input.topicEdits `{isOmitted, headline, body}` by topic id. A null headline or
 *   body keeps the original.
 */
export function buildReport(input) {
  const t = addTemplateCache(input.t);
  const chosenIds = REPORT_SECTIONS.filter(id => input.sections.includes(id));
  return {
    language: t('format.language'),
    header: buildHeader(input),
    sections: [...chosenIds, ...CLOSING_SECTIONS]
      .map(id => ({
        id,
        title: t(`report.sections.${id}`),
        blocks: BLOCK_BUILDERS[id]({...input, t}),
      }))
      .filter(({blocks}) => blocks.length > 0),
    disclaimer: t('report.disclaimer'),
  };
}
