import {memoize} from 'es-toolkit/function/memoize';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from '../theme/colors';

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current theme. */
export function createThemedStyles(buildStyles) {
  const getStyleSheet = memoize(colors =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyleSheet(useColors());
  };
}
