import {unescape} from 'es-toolkit/string/unescape';
import {renderReportHtml} from '../../src/documents/report/html';
import {buildReport} from '../../src/documents/report/model';
import {renderReportText} from '../../src/documents/report/text';
import {buildReportInput} from './report_input';

const TAG_PATTERN = /<[^>]*>/g;

/** Returns `{report, html, text}`. `overrides` are those of buildReportInput. */
export function renderReport(overrides) {
  const report = buildReport(buildReportInput(overrides));
  return {
    report,
    html: renderReportHtml(report, {hasPageMargins: true}),
    text: renderReportText(report),
  };
}

/** Returns the trimmed, non-empty text nodes in the body of `html`. */
export function listTextNodes(html) {
  return html
    .slice(html.indexOf('<body'))
    .split(TAG_PATTERN)
    .map(source => unescape(source.replace(/&(nbsp|ensp);/g, ' ')).trim())
    .filter(Boolean);
}

/** Returns the tags of `html` without their attribute values. */
export function listTags(html) {
  return html.match(TAG_PATTERN).map(tag => tag.replace(/"[^"]*"/g, ''));
}
