import fc from 'fast-check';
import {renderReportHtml} from '../../src/documents/report/html';
import {buildClient, buildNote, buildPartner} from '../support/builders';
import {READING_CASES} from '../support/reading_text';
import {buildReportInput} from '../support/report_input';
import {listTags, listTextNodes, renderReport} from '../support/report_output';

const MARKUP_FRAGMENTS = [
  '<script>',
  '</p>',
  '</style>',
  '<img src=x onerror=alert(1)>',
  '<!--',
  '&amp;',
  '" onload="',
  "'",
  '<',
  '>',
  '&',
  '$&',
  '$t(report.title)',
  '{{other}}',
  '髙',
];
const markupArbitrary = fc.string({
  unit: fc.constantFrom(...MARKUP_FRAGMENTS),
  minLength: 1,
});
const PROPERTY_OPTIONS = {seed: 1, numRuns: 40};

/** Puts `userText` in every field that a user can type, after a prefix that names the field. */
function renderWithUserText(userText) {
  const {nameAnalysis} = buildReportInput();
  return renderReport({
    client: buildClient({familyName: `client${userText}`}),
    partnerClient: buildPartner({familyName: `partner${userText}`}),
    nameAnalysis: {
      ...nameAnalysis,
      characters: nameAnalysis.characters.map(character => ({
        ...character,
        char: `character${userText}`,
      })),
    },
    notes: [buildNote({body: `note${userText}`})],
    businessName: `business${userText}`,
    logoDataUri: `data:${userText}`,
    message: `message${userText}`,
    topicEdits: {
      work: {
        isOmitted: false,
        headline: `headline${userText}`,
        body: `body${userText}`,
      },
    },
  });
}

it('adds no element or attribute for markup in user text', () => {
  const expectedTags = listTags(renderWithUserText('plain').html);

  fc.assert(
    fc.property(markupArbitrary, userText => {
      expect(listTags(renderWithUserText(userText).html)).toEqual(expectedTags);
    }),
    PROPERTY_OPTIONS,
  );
});

it('prints markup in user text as it was typed', () => {
  fc.assert(
    fc.property(markupArbitrary, userText => {
      expect(listTextNodes(renderWithUserText(userText).html)).toEqual(
        expect.arrayContaining([
          `client${userText} 恵美`,
          `partner${userText} 直樹`,
          `character${userText}`,
          `note${userText}`,
          `business${userText}`,
          `message${userText}`,
          `headline${userText}`,
          `body${userText}`,
        ]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(READING_CASES)(
  'has every word of the HTML in the text, in %s, hasBirthTime %s',
  (language, hasBirthTime) => {
    const {html, text} = renderReport({
      language,
      client: buildClient(hasBirthTime ? {} : {birthTime: null}),
      message: 'Thank you',
    });
    // Figures and their keys only repeat what is printed beside them.
    const figurePattern = /<figure.*?<\/figure>/gs;

    const words = listTextNodes(html.replace(figurePattern, '')).flatMap(node =>
      node.split(' '),
    );

    expect(words.filter(word => !text.includes(word))).toEqual([]);
  },
);

it('embeds the logo', () => {
  const {html} = renderReport({logoDataUri: 'data:image/png;base64,AAAA'});

  expect(html).toContain('<img src="data:image/png;base64,AAAA"');
});

it('forbids scripts and every external resource', () => {
  expect(renderReport().html).toContain(
    `"Content-Security-Policy" content="default-src 'none'; img-src data:;`,
  );
});

it('sets A4 margins when hasPageMargins is true', () => {
  expect(renderReport().html).toContain('@page {size: A4; margin: 46pt}');
});

it('numbers the pages when hasPageMargins is true', () => {
  expect(renderReport().html).toContain('counter(page) " / " counter(pages)');
});

it('has no page rule when hasPageMargins is false', () => {
  const {report} = renderReport();

  expect(renderReportHtml(report, {hasPageMargins: false})).not.toContain(
    '@page',
  );
});
