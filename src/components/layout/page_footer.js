import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import Button from '../controls/button';
import {createThemedStyles} from '../themed_styles';
import usePagePadding from './use_page_padding';

/** A bar below a scrolling page, for its main actions and the reason that one of them failed. */
export default function PageFooter({children}) {
  const styles = useStyles();
  const pagePadding = usePagePadding();
  return <View style={[styles.footer, pagePadding]}>{children}</View>;
}

/** A Button that shares a wrapping Row with another, and fills a line when both do not fit. */
export function FooterButton(buttonProps) {
  const styles = useStyles();
  return <Button style={styles.button} {...buttonProps} />;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm},
}));
