import {
  calculateThreeTalents,
  calculateYinYang,
} from '../../src/name_analysis/arrangements';

it.each([
  [11, 'same', null],
  [13, 'generating', 'down'],
  [15, 'controlling', 'down'],
  [17, 'controlling', 'up'],
  [19, 'generating', 'up'],
])(
  'links heaven 12 to person %i as %s, direction %s',
  (person, type, direction) => {
    const {links} = calculateThreeTalents({heaven: 12, person, earth: 19});

    expect(links[0]).toEqual({id: 'heavenPerson', type, direction});
  },
);

it.each([
  [[7, 5], [10, 9], 'balanced'],
  [[8], [13], 'balanced'],
  [[7, 5], [9, 9], 'oneSided'],
  [[8], [12], 'oneSided'],
  [[8, 5], [9, 9], 'fair'],
])(
  'reads the strokes %j %j as %s',
  (familyStrokes, givenStrokes, expectedPattern) => {
    expect(calculateYinYang(familyStrokes, givenStrokes).pattern).toBe(
      expectedPattern,
    );
  },
);
