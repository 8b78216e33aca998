const RULE = '─'.repeat(16);
const INDENT = '  ';

function joinWords(words) {
  return words.filter(Boolean).join(' ');
}

function joinFields(fields) {
  return fields.filter(Boolean).join(' | ');
}

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatFact({label, value}) {
  return `${label}: ${value}`;
}

/** Formats `tiles` as 壬申, or with their captions as 壬申 (Yang Water, Monkey). */
function formatTiles(tiles, separator = '') {
  const captions = tiles.map(({caption}) => caption).filter(Boolean);
  return joinWords([
    tiles.map(({character}) => character).join(separator),
    captions.length > 0 && `(${captions.join(', ')})`,
  ]);
}

function formatBoardColumn(column, rowLabels) {
  if (!column.isKnown) {
    return `${column.label}: ${column.stem.character}`;
  }
  const hiddenStems = column.hiddenStems.map(tile =>
    tile.isActive ? `[${formatTiles([tile])}]` : formatTiles([tile]),
  );
  const details = [
    `${rowLabels.stem}: ${column.stem.character} | ${rowLabels.tenGod}: ${column.stemRole}`,
    `${rowLabels.hiddenStems}: ${joinWords(hiddenStems)} | ${rowLabels.tenGod}: ${column.branchTenGod}`,
    `${rowLabels.lifeStage}: ${column.lifeStage}`,
  ];
  return joinLines([
    `${column.label}: ${joinFields([formatTiles([column.stem, column.branch]), column.voidLabel])}`,
    ...details.map(detail => INDENT + detail),
  ]);
}

function formatSide({name, honorific, pillars}) {
  return joinLines([
    joinWords([name, honorific]),
    ...pillars.map(
      ({label, tiles, stemRole}) =>
        `${INDENT}${label}: ${joinFields([formatTiles(tiles), stemRole])}`,
    ),
  ]);
}

/** For each block type, a function that returns the lines of a block. */
const BLOCK_FORMATTERS = {
  passage: ({label, headline, paragraphs, basis}) => [
    label && `◆ ${label}`,
    headline,
    joinParagraphs(paragraphs),
    basis,
  ],
  letter: ({paragraphs, signature}) => [
    joinParagraphs([...paragraphs, signature]),
  ],
  entry: ({label, tiles, number, headline, tags, badge, text}) => [
    joinFields([
      joinWords([label, formatTiles(tiles), number]),
      headline,
      ...tags,
      badge,
    ]),
    text,
  ],
  notice: ({text}) => [`※ ${text}`],
  facts: ({title, facts}) => [title && `◆ ${title}`, ...facts.map(formatFact)],
  board: ({columns, rowLabels, facts}) => [
    joinParagraphs([
      ...columns.map(column => formatBoardColumn(column, rowLabels)),
      joinLines(facts.map(formatFact)),
    ]),
  ],
  balance: ({strength, badge, shares, favorableLabel, favorableTiles}) => [
    joinFields([strength, badge]),
    ...shares.map(share =>
      joinFields([formatTiles([share]), share.role, share.percentLabel]),
    ),
    `${favorableLabel}: ${formatTiles(favorableTiles, ' ')}`,
  ],
  // The entries that follow repeat every period of the overview.
  luckOverview: ({start, note}) => [start, note],
  bestMonths: ({facts, note}) => [...facts.map(formatFact), note],
  month: ({year, start, term, tiles, tenGod, voidLabel, scores, advice}) => [
    joinFields([year, start, term, formatTiles(tiles), tenGod, voidLabel]),
    joinFields(
      scores.map(({label, score, maxScore}) => `${label} ${score}/${maxScore}`),
    ),
    advice,
  ],
  bondTimeline: ({introduction}) => [introduction],
  footnotes: ({notes}) => notes,
  twinBoards: ({headline, sides}) => [
    joinParagraphs([headline, ...sides.map(formatSide)]),
  ],
  relations: ({relations, notes}) => [
    ...relations.map(({text}) => text),
    ...notes,
  ],
  nameCharacters: ({parts, note}) => [
    ...parts.map(characters =>
      joinFields(
        characters.map(({character, strokes, polarity}) =>
          joinWords([character, strokes, polarity]),
        ),
      ),
    ),
    note,
  ],
};

function formatHeading({title, note, summary}) {
  return joinLines([`◆ ${joinFields([title, note])}`, summary]);
}

function formatBlock(block) {
  return joinLines([
    block.heading && formatHeading(block.heading),
    ...BLOCK_FORMATTERS[block.type](block),
  ]);
}

function formatSection({title, blocks}) {
  return joinParagraphs([
    joinLines([RULE, title, RULE]),
    ...blocks.map(formatBlock),
  ]);
}

/** Returns `report`, from buildReport, as plain text that needs no fixed-width font. */
export function renderReportText(report) {
  const {header, sections, disclaimer} = report;
  const text = joinParagraphs([
    joinLines([header.businessName, header.date]),
    joinLines([
      header.title,
      joinWords([header.clientName, header.honorific]),
      header.birth,
    ]),
    ...sections.map(formatSection),
    joinLines([RULE, disclaimer]),
  ]);
  return `${text}\n`;
}
