import {buildTwinBoards} from '../../src/diagrams/twin_boards';

it.each([
  ['stemCombination', 0, 18, 102],
  ['clash', 0, 56, 140],
  ['clash', 17, 73, 191],
])(
  'joins the tile centres of a %s with captionHeight %i',
  (type, captionHeight, startY, endY) => {
    const {lines} = buildTwinBoards(
      [{type, positions: ['hour', 'day']}],
      100,
      captionHeight,
    );

    expect(lines[0]).toMatchObject({
      start: {x: 7, y: startY},
      end: {x: 93, y: endY},
    });
  },
);
