// Phrases that the trace and the drill's feedback share.
import {getElement, getPolarity} from '../../bazi/elements';
import {getGroupElement} from '../../bazi/ten_gods';

/** How the element of each ten-god group is linked to the day master's, seen from the day master. */
export const ELEMENT_LINKS = {
  companion: {type: 'same', direction: 'none'},
  output: {type: 'generates', direction: 'outgoing'},
  wealth: {type: 'controls', direction: 'outgoing'},
  officer: {type: 'controls', direction: 'incoming'},
  resource: {type: 'generates', direction: 'incoming'},
};

/** Formats the polarity and element of `stem`, such as "Yang Water". */
export function formatPolarityAndElement(t, stem) {
  return t('trace.polarityAndElement', {
    polarity: t(`terms.polarity.${getPolarity(stem)}`),
    element: t(`terms.element.${getElement(stem)}`),
  });
}

/** Formats the link between `dayMaster` and `tenGodGroup`, such as "Water controls Fire". */
export function formatElementLink(t, dayMaster, tenGodGroup) {
  const {type, direction} = ELEMENT_LINKS[tenGodGroup];
  const dayMasterElement = t(`terms.element.${getElement(dayMaster)}`);
  const groupElement = t(
    `terms.element.${getGroupElement(dayMaster, tenGodGroup)}`,
  );
  return t(
    `trace.elementLink.${type}`,
    direction === 'incoming'
      ? {source: groupElement, target: dayMasterElement}
      : {source: dayMasterElement, target: groupElement},
  );
}

/** Formats the days that each of `hiddenStems` governs. A single stem has no range. */
export function formatDayRanges(t, hiddenStems) {
  if (hiddenStems.length === 1) {
    return hiddenStems[0].stem;
  }
  return hiddenStems
    .map(({role, stem, firstDay, lastDay}) =>
      t(role === 'main' ? 'trace.openDayRange' : 'trace.dayRange', {
        stem,
        firstDay,
        lastDay,
      }),
    )
    .join(t('trace.listSeparator'));
}
