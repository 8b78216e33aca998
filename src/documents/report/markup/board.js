import {MISSING_VALUE} from '../blocks';
import {renderBadge, renderFact, renderTag, renderTile} from './parts';
import {markup} from './template';

function renderHiddenStems({isKnown, hiddenStems}) {
  if (!isKnown) {
    return MISSING_VALUE;
  }
  const stems = hiddenStems.map(
    ({character, element, isActive}) =>
      markup`<div class="${isActive && `tile ${element}`}">${character}</div>`,
  );
  return markup`
    <div class="hidden-stems">${stems}</div>
    <div class="caption">${hiddenStems.find(({isActive}) => isActive).caption}</div>`;
}

function renderStemRole({isDayMaster, stemRole}) {
  return isDayMaster ? renderBadge(stemRole) : markup`<b>${stemRole}</b>`;
}

export function renderBoard({rowLabels, columns, facts}) {
  const renderRow = (label, renderCell) => markup`
    <tr>
      <th scope="row">${label}</th>
      ${columns.map(column => markup`<td>${renderCell(column)}</td>`)}
    </tr>`;
  const rows = [
    renderRow(rowLabels.tenGod, renderStemRole),
    renderRow(rowLabels.stem, ({stem}) => renderTile(stem)),
    renderRow(rowLabels.branch, ({branch}) => renderTile(branch)),
    renderRow(rowLabels.hiddenStems, renderHiddenStems),
    renderRow(
      rowLabels.tenGod,
      ({branchTenGod}) => markup`<b>${branchTenGod}</b>`,
    ),
    renderRow(
      rowLabels.lifeStage,
      ({lifeStage, voidLabel}) => markup`${lifeStage} ${renderTag(voidLabel)}`,
    ),
  ];
  return markup`
    <table class="board">
      <tr>
        <td class="corner"></td>
        ${columns.map(({label}) => markup`<th scope="col">${label}</th>`)}
      </tr>
      ${rows}
    </table>
    <div class="legend">${facts.map(renderFact)}</div>`;
}
