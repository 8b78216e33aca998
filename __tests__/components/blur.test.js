import {render, screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import Blur from '../../src/components/native/blur';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

jest.mock('@sbaiahmed1/react-native-blur', () => ({BlurView: 'BlurView'}));

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('follows the %s theme', (colorScheme, colors) => {
  useColorScheme.mockReturnValue(colorScheme);

  render(<Blur />);

  expect(screen.toJSON().props).toMatchObject({
    blurType: colorScheme,
    reducedTransparencyFallbackColor: colors.background,
  });
});
