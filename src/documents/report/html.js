import {sumBy} from 'es-toolkit/math/sumBy';
import {renderBalance} from './markup/balance';
import {renderBoard} from './markup/board';
import {renderBondTimeline} from './markup/bond_timeline';
import {FIGURE_STYLES} from './markup/figure_styles';
import {
  renderBestMonths,
  renderEntry,
  renderFacts,
  renderLuckOverview,
  renderMonth,
  renderNameCharacters,
} from './markup/lists';
import {PAGE_NUMBER_STYLES, PAGE_STYLES} from './markup/page_styles';
import {renderPersonName} from './markup/parts';
import {
  renderBlockHeadings,
  renderFootnotes,
  renderLetter,
  renderNotice,
  renderPassage,
} from './markup/prose';
import {markup, trustMarkup} from './markup/template';
import {renderRelations, renderTwinBoards} from './markup/twin_boards';

/** The margin on each of the four sides of a page. */
export const PAGE_MARGIN_POINTS = 46;

// The Android renderer's web view has scripts and file access enabled.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

// Longer text may split across pages, because moving it whole would leave a large gap.
const MAX_UNSPLIT_LINE_COUNT = 8;
const CHARACTERS_PER_LINE = {ja: 48, en: 100};

const BLOCK_RENDERERS = {
  passage: renderPassage,
  letter: renderLetter,
  entry: renderEntry,
  notice: renderNotice,
  facts: renderFacts,
  board: renderBoard,
  balance: renderBalance,
  luckOverview: renderLuckOverview,
  bestMonths: renderBestMonths,
  month: renderMonth,
  bondTimeline: renderBondTimeline,
  footnotes: renderFootnotes,
  twinBoards: renderTwinBoards,
  relations: renderRelations,
  nameCharacters: renderNameCharacters,
};

function canSplitBlock({paragraphs = []}, language) {
  const lineCount = sumBy(
    paragraphs.flatMap(paragraph => paragraph.split('\n')),
    line => Math.ceil(line.length / CHARACTERS_PER_LINE[language]),
  );
  return lineCount > MAX_UNSPLIT_LINE_COUNT;
}

/**
 * WebKit ignores `break-after: avoid`, so headings share an unsplittable box with their block, or
 * with room for its first lines.
 */
function renderBlock(block, sectionTitle, language) {
  const headings = [
    sectionTitle && markup`<h2>${sectionTitle}</h2>`,
    renderBlockHeadings(block),
  ];
  const content = BLOCK_RENDERERS[block.type](block);
  return canSplitBlock(block, language)
    ? markup`<div class="unsplit with-first-lines">${headings}</div>${content}`
    : markup`<div class="unsplit">${headings}${content}</div>`;
}

function renderSection({id, title, blocks}, language) {
  return markup`
    <section id="${id}">
      ${blocks.map((block, index) => renderBlock(block, index === 0 ? title : null, language))}
    </section>`;
}

function renderHeader({
  businessName,
  logoDataUri,
  date,
  title,
  clientName,
  honorific,
  birth,
}) {
  return markup`
    <header class="unsplit">
      <div class="letterhead">
        ${logoDataUri && markup`<img src="${logoDataUri}" alt="">`}
        <div class="business-name">${businessName}</div>
        <div class="date">${date}</div>
      </div>
      <div class="document-title">${title}</div>
      <h1>${renderPersonName(clientName, honorific)}</h1>
      <div class="birth">${birth}</div>
    </header>`;
}

/**
 * Returns `report`, from buildReport, as a self-contained HTML document for A4 paper.
 *
 * @param {object} report
 * @param {object} options
 * @param {boolean} options.hasPageMargins Whether the document sets its own margins. Pass false
 *   where the PDF renderer pads each page by PAGE_MARGIN_POINTS, as on iOS.
 */
export function renderReportHtml(report, {hasPageMargins}) {
  const {language, header, sections, disclaimer} = report;
  const pageRule = hasPageMargins
    ? `@page {size: A4; margin: ${PAGE_MARGIN_POINTS}pt}${PAGE_NUMBER_STYLES}`
    : '';
  // `lang` is Japanese in both languages, so that kanji never take their Chinese forms. The table
  // footer repeats on every page on Android, and ends the document on iOS.
  return markup`<!DOCTYPE html>
    <html lang="ja">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${trustMarkup(CONTENT_SECURITY_POLICY)}">
        <meta name="format-detection" content="telephone=no, date=no, address=no">
        <title>${header.title}</title>
        <style>${trustMarkup(pageRule + PAGE_STYLES + FIGURE_STYLES)}</style>
      </head>
      <body class="${language}">
        <table role="presentation">
          <tbody><tr><td>
            ${renderHeader(header)}
            ${sections.map(section => renderSection(section, language))}
          </td></tr></tbody>
          <tfoot><tr><td><footer>${disclaimer}</footer></td></tr></tfoot>
        </table>
      </body>
    </html>`.source;
}
