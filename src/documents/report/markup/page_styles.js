// A CSS pixel prints as 0.75 pt on Android and 0.8 pt on iOS, so widths are fluid and no box has
// the height of a page.
import {LIGHT_COLORS as COLORS} from '../../../theme/colors';

// Web views before Chromium 131 ignore a margin box.
export const PAGE_NUMBER_STYLES = `
@page {
  @bottom-center {
    content: counter(page) " / " counter(pages); vertical-align: top; padding-top: 8px;
    color: ${COLORS.textSecondary}; font: 9.5px sans-serif;
  }
}`;

export const PAGE_STYLES = `
* {box-sizing: border-box; margin: 0; padding: 0}
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none; color-scheme: only light;
}
body {
  --serif: "Hiragino Mincho ProN", "Noto Serif CJK JP", serif;
  --sans: "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  color: ${COLORS.text}; font: 12px/1.5 var(--sans);
  padding: 0 1px; line-break: strict; overflow-wrap: break-word;
}
body.en {
  --serif: Charter, "Noto Serif", "Hiragino Mincho ProN", "Noto Serif CJK JP", serif;
  --sans: "Helvetica Neue", Roboto, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
}
table {width: 100%; table-layout: fixed; border-spacing: 0}
th {font-weight: normal}
h1, h2, h3, h4, .serif {font-family: var(--serif); font-weight: 600}
h3 {font-size: 15px}
h4 {font-size: 14px}
p {font: 13px/1.85 var(--serif); white-space: pre-wrap; orphans: 2; widows: 2}
.en p {line-height: 1.65}
p + p {margin-top: 6px}

.unsplit {page-break-inside: avoid; break-inside: avoid}
.with-first-lines {padding-bottom: 80px; margin-bottom: -80px}
.fill {flex: 1; min-width: 0}
.secondary, .footnote, .legend, th {color: ${COLORS.textSecondary}; font-size: 10.5px}
.caption {color: ${COLORS.textSecondary}; font-size: 9px; line-height: 1.45; white-space: nowrap}
.footnote {margin-top: 5px; break-before: avoid}
.ruled {padding-bottom: 10px; border-bottom: 1px solid ${COLORS.border}}

header {text-align: center}
.letterhead {display: flex; align-items: center; min-height: 28px; text-align: left}
.letterhead img {flex: none; max-width: 150px; max-height: 44px; margin-right: 10px}
.business-name {flex: 1; min-width: 0; font: 600 15px/1.4 var(--serif)}
.date {margin-left: 16px; color: ${COLORS.textSecondary}; white-space: nowrap}
.document-title {
  margin-top: 18px; color: ${COLORS.accent}; font: 600 13px/1.5 var(--serif);
  letter-spacing: 0.6em; text-indent: 0.6em;
}
.en .document-title {font-size: 12px; letter-spacing: 0.28em; text-indent: 0.28em; text-transform: uppercase}
h1 {margin: 2px 0; font-size: 34px; line-height: 1.4}
.long-name {font-size: 20px}
.honorific {font-size: 0.58em}
.birth {color: ${COLORS.textSecondary}; font-size: 13px}
footer {
  margin-top: 16px; padding-top: 9px; border-top: 1px solid ${COLORS.border};
  color: ${COLORS.textSecondary}; font-size: 9.5px; text-align: center;
}

section {margin-top: 26px}
h2 {margin-bottom: 14px; padding-bottom: 5px; border-bottom: 1px solid; font-size: 19px}
.subheading {display: flex; align-items: baseline; padding: 16px 0 6px}
.subheading h3 {flex: none; padding-left: 9px; border-left: 3px solid ${COLORS.accent}; line-height: 1.2}
.subheading .secondary {flex: 1; min-width: 0; margin-left: 16px; text-align: right}
.passage-label {color: ${COLORS.accent}; font: bold 11px/1.5 var(--sans)}
.unsplit:not(:first-child) > .passage-label {padding-top: 12px}
.passage-headline {margin: 1px 0 4px; font-size: 16.5px}
.passage {margin-bottom: 8px}
.notice {
  margin-top: 8px; padding: 7px 12px; border-radius: 8px;
  background: ${COLORS.warningTint}; color: ${COLORS.warning}; font-size: 11px;
}
.letter {
  padding: 22px 30px; border-radius: 10px; background: ${COLORS.background};
  -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
.letter p {font-size: 13.5px; line-height: 2}
.letter p + p {margin-top: 12px}
.signature {margin-top: 12px; font: 600 14px/1.5 var(--serif); text-align: right; break-before: avoid}
#conditions h2 {margin: 0; padding: 0; border: 0; font-size: 14px}
`;
