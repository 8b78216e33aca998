import {buildSeededBirths} from '../../dev/samples/births';
import {REPORT_SECTIONS} from '../../src/documents/report/model';
import {TOPIC_IDS} from '../../src/readings/topics';
import {buildClient, buildNote, buildPartner} from '../support/builders';
import {READING_CASES} from '../support/reading_text';
import {listTextNodes, renderReport} from '../support/report_output';

// A text key, a placeholder or a missing value.
const UNRESOLVED_PATTERN = /[a-z]\.\w|\{\{|\$t|undefined|null|NaN|\[object/;

function listSectionIds(overrides) {
  const {html} = renderReport(overrides);
  return Array.from(html.matchAll(/<section id="(\w+)"/g), match => match[1]);
}

function renderEditedTopics(edit) {
  const character = {isOmitted: false, headline: null, body: null, ...edit};
  return renderReport({sections: ['topics'], topicEdits: {character}}).text;
}

describe('sections', () => {
  it.each(REPORT_SECTIONS.slice(1))(
    'prints only the chart and %s, chart first',
    id => {
      expect(listSectionIds({sections: [id, 'chart']})).toEqual(['chart', id]);
    },
  );

  it.each([
    ['notes', '働き方を考え直している'],
    ['compatibility', '髙橋'],
  ])('holds nothing of %s unless it is chosen', (omittedId, privateText) => {
    const {html, text} = renderReport({
      sections: REPORT_SECTIONS.filter(id => id !== omittedId),
    });

    expect(html + text).not.toContain(privateText);
  });

  it.each([
    ['compatibility', {partner: null}],
    ['name', {client: buildClient({givenName: '☆'})}],
    ['notes', {notes: []}],
    ['message', {message: ' \n '}],
    [
      'topics',
      {
        topicEdits: Object.fromEntries(
          TOPIC_IDS.map(id => [id, {isOmitted: true}]),
        ),
      },
    ],
  ])('leaves out %s when it has no content', (id, overrides) => {
    expect(listSectionIds(overrides)).not.toContain(id);
  });

  it("does not print the partner's birth year", () => {
    expect(renderReport().text).not.toContain('1986');
  });

  it('opens with the business name, the date, the client and the birth', () => {
    expect(listTextNodes(renderReport().html).slice(0, 6)).toEqual([
      '月見堂 鑑定室',
      '2027年1月8日',
      '四柱推命 鑑定書',
      '沢田 恵美',
      '様',
      '1988年（昭和63年）5月17日 14:30 生・福岡県福岡市',
    ]);
  });

  it.each([
    ['weak', buildClient(), '26%です。半分未満を「身弱」'],
    ['strong', buildPartner(), '半分以上を「身強」'],
  ])('explains a %s day master', (_, client, expectedText) => {
    expect(renderReport({sections: ['balance'], client}).text).toContain(
      expectedText,
    );
  });

  it('tells the Earth grid from the element Earth in English', () => {
    expect(renderReport({sections: ['name'], language: 'en'}).text).toContain(
      '水 (Water) | Earth grid',
    );
  });

  it('prints the pillars from hour to year', () => {
    const {text} = renderReport({sections: ['chart']});

    expect(text.match(/^.柱: .+/gm)).toEqual([
      '時柱: 丁未',
      '日柱: 壬申',
      '月柱: 丁巳',
      '年柱: 戊辰',
    ]);
  });
});

describe('calculation conditions', () => {
  it('close a report that has readings but no chart', () => {
    expect(listSectionIds({sections: ['topics']})).toEqual([
      'topics',
      'conditions',
    ]);
  });

  it('are absent from a report of notes alone', () => {
    expect(listSectionIds({sections: ['notes']})).toEqual(['notes']);
  });

  describe.each(['chart', 'topics'])('with only %s', id => {
    it.each([
      [
        'the method',
        {calculationMethod: {hiddenStemTable: 'twentyEight'}},
        /蔵干の表: 二十八元/g,
      ],
      [
        'daylight saving',
        {client: buildClient({birthDate: '1950-07-10'})},
        /14:30は、日本標準時の13:30です/g,
      ],
      [
        'a boundary notice',
        {client: buildClient({birthDate: '1988-05-05', birthTime: null})},
        /当日の生まれです/g,
      ],
      [
        'an unknown birth time',
        {client: buildClient({birthTime: null})},
        /出生時刻: 不明/g,
      ],
    ])('state %s once', (_, overrides, expectedPattern) => {
      const {text} = renderReport({sections: [id], ...overrides});

      expect(text.match(expectedPattern)).toHaveLength(1);
    });
  });

  it.each(['longitude', 'none'])(
    'do not name true solar time when timeCorrection is %s',
    timeCorrection => {
      const {text} = renderReport({calculationMethod: {timeCorrection}});

      expect(text).not.toMatch(/真太陽時|均時差/);
    },
  );
});

describe("the practitioner's words", () => {
  it('leave out an omitted topic', () => {
    expect(renderEditedTopics({isOmitted: true})).not.toContain('基本性格');
  });

  it('replace a headline and keep the body', () => {
    expect(renderEditedTopics({headline: '水の人'})).toContain(
      '基本性格\n水の人\n大河のように',
    );
  });

  it('replace a body and keep the headline and the basis', () => {
    expect(renderEditedTopics({body: '一つ目。\n\n二つ目。'})).toContain(
      '深く考える人\n一つ目。\n\n二つ目。\n根拠：日柱の天干 壬',
    );
  });

  it('sign the message with the business name', () => {
    expect(renderReport({message: 'またどうぞ。'}).text).toContain(
      'またどうぞ。\n\n月見堂 鑑定室',
    );
  });

  it('print notes oldest first', () => {
    const notes = [
      buildNote({body: 'second', createdAt: '2026-11-01T12:00:00.000Z'}),
      buildNote({body: 'first', createdAt: '2026-03-01T12:00:00.000Z'}),
    ];

    expect(renderReport({notes}).text.match(/first|second/g)).toEqual([
      'first',
      'second',
    ]);
  });

  it('reduce a run of blank lines to one', () => {
    const notes = [buildNote({body: `上${'\r\n　'.repeat(200)}\n下`})];

    expect(renderReport({notes}).text).toContain('上\n\n下');
  });
});

it.each(READING_CASES)(
  'resolves all text in %s from 1900 to 2100, hasBirthTime %s',
  (language, hasBirthTime) => {
    const births = [
      {birthDate: '1900-01-01', birthTime: '00:00', sex: 'male'},
      {birthDate: '2100-12-31', birthTime: '23:59', sex: 'female'},
      ...buildSeededBirths(15),
    ];

    const lines = births.flatMap(({birthDate, birthTime, sex}) => {
      const time = {birthTime: hasBirthTime ? birthTime : null};
      const {html, text} = renderReport({
        language,
        client: buildClient({birthDate, sex, ...time}),
        partnerClient: buildPartner(time),
        message: 'Thank you',
      });
      return [...listTextNodes(html), ...text.split('\n')];
    });

    expect(lines.filter(line => UNRESOLVED_PATTERN.test(line))).toEqual([]);
  },
);
