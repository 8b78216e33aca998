import {joinParts} from '../../../locales/formatters';
import {
  MIN_BOND_POINTS,
  describeBondReason,
  readMarriage,
} from '../../../readings/marriage';
import {describeReading} from '../../../readings/reading';
import {
  addHeading,
  buildEntry,
  buildFootnotes,
  buildPassage,
  buildPillarTiles,
} from '../blocks';

function buildBondYearEntry(t, bondYear) {
  const {year, age, points, reasons, isVoid} = bondYear;
  return buildEntry({
    tiles: buildPillarTiles(t, bondYear),
    headline: joinParts(t, [
      t('marriage.bondYears.year', {year}),
      age !== null && t('format.age', {age}),
    ]),
    badge: t('marriage.bondYears.points', {points}),
    tags: [isVoid && t('terms.void')],
    text: reasons
      .map(reason => `${describeBondReason(t, reason)}\u00A0+${reason.points}`)
      .join(t('basis.separator')),
  });
}

function buildBondYearBlocks(t, years, bondYears) {
  if (bondYears.length === 0) {
    const text = t('marriage.bondYears.none', {yearCount: years.length});
    return [buildPassage({paragraphs: [text]})];
  }
  const timeline = {
    type: 'bondTimeline',
    introduction: t('marriage.bondYears.introduction'),
    years,
    diagramLabel: t('marriage.timeline.label', {
      years: joinParts(
        t,
        bondYears.map(({year}) => year),
      ),
    }),
    legend: {
      bondYear: t('marriage.timeline.bondYear'),
      otherYear: t('marriage.timeline.otherYear'),
      voidYear: t('terms.void'),
    },
  };
  const footnotes = buildFootnotes([
    t('marriage.bondYears.footnote', {minPoints: MIN_BOND_POINTS}),
    bondYears.some(({isVoid}) => isVoid) && t('marriage.bondYears.voidNote'),
  ]);
  return [
    timeline,
    footnotes,
    ...bondYears.map(year => buildBondYearEntry(t, year)),
  ];
}

export function buildMarriageBlocks({t, today, chart}) {
  const {profile, years, bondYears} = readMarriage(chart, today);
  const {title, headline, passages, basisLine} = describeReading(t, profile);
  const heading = {
    title: t('marriage.bondYears.title'),
    note: t('marriage.bondYears.range', {
      firstYear: years[0].year,
      lastYear: years.at(-1).year,
    }),
  };
  return [
    buildPassage({
      label: title,
      headline,
      paragraphs: passages,
      basis: basisLine,
    }),
    ...addHeading(heading, buildBondYearBlocks(t, years, bondYears)),
  ];
}
