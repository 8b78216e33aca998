import {DISPLAY_POSITIONS} from '../../../bazi/cycle';
import {ELEMENTS, getElement} from '../../../bazi/elements';
import {getElementPercent, isNearBalanced} from '../../../bazi/strength';
import {getElementGroup} from '../../../bazi/ten_gods';
import {
  formatPercent,
  formatStrength,
  joinParts,
} from '../../../locales/formatters';
import {describeBoundaryNotices} from '../../../readings/chart_conditions';
import {formatNamedCharacter} from '../../../readings/chart_pair';
import {describeStemRole} from '../../../readings/stem_role';
import {
  MISSING_VALUE,
  buildElementTile,
  buildFootnotes,
  buildNotice,
  buildTile,
} from '../blocks';
import {listMethodFacts, listTimeFacts} from './conditions';

const UNKNOWN_PILLAR_DETAILS = {
  stemRole: MISSING_VALUE,
  hiddenStems: [],
  branchTenGod: MISSING_VALUE,
  lifeStage: MISSING_VALUE,
  voidLabel: null,
};

function describePillarDetails(t, pillar) {
  return {
    stemRole: describeStemRole(t, pillar),
    hiddenStems: pillar.hiddenStems.map(({stem}) => ({
      ...buildTile(t, stem),
      isActive: stem === pillar.activeHiddenStem,
    })),
    branchTenGod: t(`terms.tenGod.${pillar.branchTenGod}`),
    lifeStage: t(`terms.lifeStage.${pillar.lifeStage}`),
    voidLabel: pillar.isVoid ? t('terms.void') : null,
  };
}

function buildColumn(t, position, pillar) {
  return {
    label: t(`terms.position.${position}`),
    isKnown: pillar !== null,
    isDayMaster: position === 'day',
    stem: buildTile(t, pillar?.stem),
    branch: buildTile(t, pillar?.branch),
    ...(pillar ? describePillarDetails(t, pillar) : UNKNOWN_PILLAR_DETAILS),
  };
}

export function buildChartBlocks({t, client, chart}) {
  const voidFact = {
    label: t('board.voidBranches'),
    value: joinParts(
      t,
      chart.voidBranches.map(branch => formatNamedCharacter(t, branch)),
    ),
  };
  const board = {
    type: 'board',
    rowLabels: {
      tenGod: t('board.rows.tenGod'),
      stem: t('board.rows.stem'),
      branch: t('board.rows.branch'),
      hiddenStems: t('board.rows.hiddenStems'),
      lifeStage: t('board.rows.lifeStage'),
    },
    columns: DISPLAY_POSITIONS.map(position =>
      buildColumn(t, position, chart.pillars[position]),
    ),
    facts: [voidFact, ...listTimeFacts(t, chart)],
  };
  const conditions = {
    type: 'facts',
    title: t('report.sections.conditions'),
    facts: listMethodFacts(t, chart, client),
  };
  return [
    board,
    conditions,
    ...describeBoundaryNotices(t, chart).map(buildNotice),
  ];
}

function buildElementShare(t, chart, element) {
  const percent = getElementPercent(chart, element);
  const isDayMaster = element === getElement(chart.dayMaster);
  return {
    ...buildElementTile(t, element),
    isDayMaster,
    role: isDayMaster
      ? t('board.diagram.dayMaster')
      : t(`terms.tenGodGroup.${getElementGroup(chart.dayMaster, element)}`),
    percent,
    percentLabel: formatPercent(percent),
  };
}

function explainStrength(t, {isStrong, strengthPercent}) {
  return t(`report.strengthExplanation.${isStrong ? 'strong' : 'weak'}`, {
    percent: strengthPercent,
  });
}

export function buildBalanceBlocks({t, chart}) {
  return [
    {
      type: 'balance',
      strength: formatStrength(t, chart),
      badge: isNearBalanced(chart) ? t('board.nearBalanced') : null,
      shares: ELEMENTS.map(element => buildElementShare(t, chart, element)),
      favorableLabel: t('board.favorableElements'),
      favorableTiles: chart.favorableElements.map(element =>
        buildElementTile(t, element),
      ),
      diagramLabel: t('board.diagram.label'),
      arrowLabels: {
        generates: t('board.diagram.generates'),
        controls: t('board.diagram.controls'),
      },
    },
    buildFootnotes([explainStrength(t, chart)]),
  ];
}
