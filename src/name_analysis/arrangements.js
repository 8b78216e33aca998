import {countElementSteps} from '../bazi/elements';
import {getNumberElement} from './grids';

// Indexed by the steps from the upper grid's element to the lower grid's in the generating order.
const LINKS = [
  {type: 'same', direction: null},
  {type: 'generating', direction: 'down'},
  {type: 'controlling', direction: 'down'},
  {type: 'controlling', direction: 'up'},
  {type: 'generating', direction: 'up'},
];

/** Returns the elements of the heaven, person and earth `grids`, and the two links between them. */
export function calculateThreeTalents(grids) {
  const heaven = getNumberElement(grids.heaven);
  const person = getNumberElement(grids.person);
  const earth = getNumberElement(grids.earth);
  return {
    elements: {heaven, person, earth},
    links: [
      {id: 'heavenPerson', ...LINKS[countElementSteps(heaven, person)]},
      {id: 'personEarth', ...LINKS[countElementSteps(person, earth)]},
    ],
  };
}

export function getStrokePolarity(strokes) {
  return strokes % 2 === 1 ? 'yang' : 'yin';
}

/** Returns the polarity of each character, and the pattern: 'balanced', 'oneSided' or 'fair'. */
export function calculateYinYang(familyStrokes, givenStrokes) {
  const polarities = [...familyStrokes, ...givenStrokes].map(getStrokePolarity);
  const givenIndex = familyStrokes.length;
  if (polarities[givenIndex - 1] !== polarities[givenIndex]) {
    return {polarities, pattern: 'balanced'};
  }
  const isOneSided = polarities.every(polarity => polarity === polarities[0]);
  return {polarities, pattern: isOneSided ? 'oneSided' : 'fair'};
}
