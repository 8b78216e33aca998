import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/metrics';

/** The width of the enclosing screen. A modal screen on a tablet is narrower than the window. */
export const ScreenWidthContext = createContext(0);

/** Returns the padding that centres a page at a readable width and clears the home bar. */
export default function usePagePadding() {
  const width = useContext(ScreenWidthContext);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: Math.max(
      SPACING.lg + Math.max(insets.left, insets.right),
      (width - MAX_CONTENT_WIDTH) / 2,
    ),
    paddingBottom: SPACING.lg + (hasTabBar ? 0 : insets.bottom),
  };
}
