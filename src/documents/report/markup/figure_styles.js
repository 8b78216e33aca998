import {ELEMENTS} from '../../../bazi/elements';
import {LIGHT_COLORS as COLORS} from '../../../theme/colors';

const ELEMENT_RULES = ELEMENTS.map(
  element =>
    `.${element} {color: ${COLORS[element]}; --tint: ${COLORS[`${element}Tint`]}}`,
).join('\n');

export const FIGURE_STYLES = `
${ELEMENT_RULES}
.unknown {color: ${COLORS.textSecondary}; --tint: ${COLORS.background}}
.captioned-tile {display: flex; flex-direction: column; align-items: center}
.tile {
  width: var(--tile); height: var(--tile); border-radius: 22%; background: var(--tint);
  font: 600 calc(var(--tile) * 0.62) / calc(var(--tile) * 0.96) var(--serif); text-align: center;
}
.tile.unknown {font-family: var(--sans); font-size: 14px; font-weight: normal}
.unknown text {font-size: 14px}
.tiles {display: flex; justify-content: center; gap: 4px}
.en .tiles .captioned-tile {width: 44px}
.tag {
  display: inline-block; padding: 1px 8px; border-radius: 10px; vertical-align: middle;
  background: ${COLORS.background}; color: ${COLORS.textSecondary};
  font: 10px/1.6 var(--sans); white-space: nowrap;
}
.badge {background: ${COLORS.accentTint}; color: ${COLORS.accent}; font-weight: bold}
.cards {display: flex; gap: 10px; text-align: center}
.card {flex: 1; min-width: 0; padding: 10px 14px; border: 1px solid ${COLORS.border}; border-radius: 10px}
.cards h4 {color: ${COLORS.accent}; font-size: 16px}
.columns {display: flex; align-items: center; gap: 24px; margin-bottom: 12px}
.legend {display: flex; flex-wrap: wrap; justify-content: center; gap: 2px 18px; margin-top: 8px}
.legend > span {display: flex; align-items: center; gap: 6px}
.facts {
  display: flex; align-items: center; gap: 14px; margin-top: 10px; padding: 6px 12px;
}
.facts h3 {max-width: 62px; line-height: 1.3}
.facts .legend {justify-content: flex-start; gap: 1px 14px; margin: 0; font-size: 9.5px}
.value {color: ${COLORS.text}}

svg {color: ${COLORS.accent}}
svg * {fill: currentColor; text-anchor: middle}
.diagram {display: block; width: 100%; margin: 0 auto; overflow: visible}
.sample {flex: none}
.line {fill: none; stroke: currentColor}
.frame {fill: none; stroke: ${COLORS.border}}
.tinted {fill: var(--tint)}
.outlined {stroke: ${COLORS.accent}; stroke-width: 2}
.muted {color: ${COLORS.textSecondary}}
.faint {color: ${COLORS.textSecondary}; fill-opacity: 0.4; stroke-opacity: 0.4}
.pale {fill-opacity: 0.25}
.emphasized {color: ${COLORS.text}; font-weight: bold}

.board {--tile: 56px; width: 82%; margin-left: 5%; text-align: center}
.en .board {--tile: 45px}
.board td, .board th {padding: 3px 0}
.en .board td {padding: 2px 0}
.board .corner {width: 56px}
.board th[scope=row] {text-align: left}
.board .badge {font-size: 11.5px}
.hidden-stems {
  --tile: 23px; display: flex; justify-content: center; align-items: center; gap: 3px;
  color: ${COLORS.textSecondary}; font: 13px/1 var(--serif);
}

.cycle {width: 44%}
.cycle .diagram {max-width: 204px}
.strength {margin-bottom: 4px; font-size: 17px}
.share {display: flex; align-items: center; gap: 8px; padding: 3px 0; font-size: 14px}
.share-name {width: 32px; font-size: 11px; white-space: nowrap}
.track {flex: 1; border-radius: 4px; background: ${COLORS.surfaceMuted}}
.track div {height: 8px; border-radius: 4px; background: currentColor}
.percent {width: 38px; text-align: right; white-space: nowrap}
.favorable {
  --tile: 26px; display: flex; align-items: center; gap: 8px;
  margin-top: 8px; padding-top: 10px; border-top: 1px solid ${COLORS.border};
}
.favorable .captioned-tile {flex-direction: row; gap: 4px}

.periods {--tile: 34px; display: flex; text-align: center}
.period {flex: 1; min-width: 0; padding: 5px 0; border: 1.5px solid transparent; border-radius: 10px}
.period.current {border-color: ${COLORS.accent}}
.period .captioned-tile {margin-top: 3px}
.period-ten-god {margin-top: 3px; font-size: 11px; line-height: 1.3}
.en .period-ten-god {padding: 0 4px; font-size: 10px}

.entry {
  --tile: 30px; display: flex; align-items: center; gap: 16px;
  padding: 8px 0; border-bottom: 1px solid ${COLORS.border};
}
.entry p {font-size: 12.5px; line-height: 1.7}
.entry-key {flex: none; width: 72px; text-align: center}
.en .entry-key {width: 96px}
.entry-title {display: flex; flex-wrap: wrap; align-items: center; gap: 4px; margin-bottom: 2px}
.entry-title h4 {margin-right: auto}
.number {color: ${COLORS.accent}; font: 600 26px/1.15 var(--serif)}
.month-title {display: flex; align-items: center; gap: 22px; margin-bottom: 2px}
.meter {display: flex; gap: 2px; margin-top: 1px}
.meter span {width: 8px; height: 13px; border-radius: 3px; background: ${COLORS.border}}
.meter .filled {background: ${COLORS.accent}}

.bond-timeline {max-width: 520px; margin-bottom: -18px}

.pair-headline {margin-bottom: 10px; color: ${COLORS.accent}; font-size: 18px; text-align: center}
.twin-boards {display: flex; gap: 16px; padding: 0 4%}
.pair-diagram {flex: none; width: 70%}
.pair-names {
  display: flex; flex-direction: column; justify-content: space-around; gap: 76px;
  font: 600 17px/1.4 var(--serif); text-align: center;
}
.pair-names .honorific {font-size: 0.7em}
.pair-names .long-name {font-size: 10px}
.relation {
  display: flex; align-items: center; gap: 12px; padding: 3px 12px; font-size: 11.5px;
}

.name-characters, .name-part {display: flex; flex-wrap: wrap; justify-content: center}
.name-characters {gap: 8px 32px; padding: 14px}
.name-part {row-gap: 8px}
.name-character {width: 66px; text-align: center}
.glyph {font: 600 40px/1.35 var(--serif)}
.compact .name-character {width: 34px}
.compact .glyph {font-size: 20px}
.compact .tag {padding: 0 4px}
`;
