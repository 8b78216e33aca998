import {render, screen} from '@testing-library/react-native';
import IosIcon from '../../src/components/icon.ios.js';
import AndroidIcon from '../../src/components/icon.js';
import {LIGHT_COLORS} from '../../src/theme/colors';

jest.mock('react-native-sfsymbols', () => ({SFSymbol: 'SFSymbol'}));

it('draws an SF Symbol in a square of size points on iOS', () => {
  render(<IosIcon name="add" size={30} color="accent" />);

  expect(screen.toJSON().children[0].props).toMatchObject({
    name: 'plus',
    color: LIGHT_COLORS.accent,
    style: {width: 30, height: 30},
  });
});

it('draws an SVG in a square of size points on Android', () => {
  render(<AndroidIcon name="add" size={30} color="accent" />);

  expect(screen.toJSON().children[0].props).toMatchObject({
    stroke: LIGHT_COLORS.accent,
    width: 30,
    height: 30,
  });
});
