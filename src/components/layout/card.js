import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import {createThemedStyles} from '../themed_styles';

/** A padded surface. */
export default function Card({style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.top, styles.bottom, styles.padded, style]}
      {...viewProps}
    />
  );
}

export function Divider({isInset = false}) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A surface of rows with dividers between them. Each row brings its own padding. */
export function CardList({children, style, ...viewProps}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.top, styles.bottom, style]}
      {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list that looks like a CardList. */
export function CardListItem({index, rowCount, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        index === 0 && styles.top,
        index === rowCount - 1 && styles.bottom,
      ]}>
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  top: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottom: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  padded: {padding: SPACING.lg, gap: SPACING.md},
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
  inset: {marginHorizontal: SPACING.lg},
}));
