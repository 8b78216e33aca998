import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useColors} from '../../components/themed_styles';
import {DARK_COLORS} from '../../theme/colors';

export default function useNavigationTheme() {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === DARK_COLORS,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors],
  );
}
