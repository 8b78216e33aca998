import {DISPLAY_POSITIONS} from '../../../bazi/cycle';
import {formatFullName} from '../../../locales/formatters';
import {joinBasisTexts} from '../../../readings/basis';
import {
  describePairRelation,
  describeUnknownHours,
  formatPairNames,
  listPairRelations,
} from '../../../readings/chart_pair';
import {
  describeCompatibility,
  readCompatibility,
} from '../../../readings/compatibility';
import {describeStemRole} from '../../../readings/stem_role';
import {addHeading, buildPassage, buildPillarTiles} from '../blocks';

function buildSide(t, {client, chart: {pillars}}) {
  return {
    name: formatFullName(client),
    honorific: t('report.honorific'),
    pillars: DISPLAY_POSITIONS.map(position => ({
      label: t(`terms.position.${position}`),
      stemRole: pillars[position]
        ? describeStemRole(t, pillars[position])
        : t('clients.unknownTime'),
      tiles: buildPillarTiles(t, pillars[position]),
    })),
  };
}

function buildSummaryBlocks(t, {title, passages}) {
  return addHeading(
    {title},
    passages.map(({text, basis}) =>
      buildPassage({
        paragraphs: [text],
        basis: joinBasisTexts(t, basis),
      }),
    ),
  );
}

/** The partner is another client, so their birth date, time and place are not printed. */
export function buildCompatibilityBlocks({t, client, chart, partner}) {
  if (!partner) {
    return [];
  }
  const names = formatPairNames(t, client, partner.client);
  const {headline, sections} = describeCompatibility(
    t,
    readCompatibility(chart, partner.chart),
    names,
  );
  const relations = listPairRelations(chart, partner.chart);
  const twinBoards = {
    type: 'twinBoards',
    headline,
    sides: [buildSide(t, {client, chart}), buildSide(t, partner)],
    diagramLabel: t('report.twinBoardsLabel'),
    relations,
  };
  const relationList = {
    type: 'relations',
    heading: {title: t('compare.relationsTitle')},
    relations: relations.map(relation => ({
      type: relation.type,
      text: describePairRelation(t, relation, names),
    })),
    notes: [
      relations.length === 0 && t('compare.noPrimaryRelations'),
      ...describeUnknownHours(t, [chart, partner.chart], names),
    ].filter(Boolean),
  };
  return [
    twinBoards,
    relationList,
    ...sections.flatMap(section => buildSummaryBlocks(t, section)),
  ];
}
