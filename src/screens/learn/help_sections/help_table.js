import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {RADII, SPACING} from '../../../theme/metrics';

/**
 * A table whose columns share its width by `columnWeights`. A cell of `rows` is a string, or
 * `{label, content}` for an element. A screen reader reads each row whole, with the `headers`.
 */
export default function HelpTable({
  headers,
  columnWeights,
  rows,
  isCentered = false,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const describeRow = cells =>
    joinParts(
      t,
      cells.map((cell, index) => `${headers[index]}: ${cell.label ?? cell}`),
    );
  const renderCells = (cells, textProps) =>
    cells.map((cell, index) => (
      <View
        key={index}
        style={[{flex: columnWeights[index]}, isCentered && styles.centered]}>
        {cell.content ?? (
          <AppText isCompact {...textProps}>
            {cell}
          </AppText>
        )}
      </View>
    ));

  return (
    <View style={styles.table}>
      <Row aria-hidden style={styles.header}>
        {renderCells(headers, {variant: 'caption', color: 'textSecondary'})}
      </Row>
      {rows.map((cells, index) => (
        <Row
          key={index}
          accessible
          role="group"
          aria-label={describeRow(cells)}
          style={styles.row}>
          {renderCells(cells, {variant: 'footnote'})}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    borderRadius: RADII.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  header: {padding: SPACING.sm, backgroundColor: colors.surfaceMuted},
  row: {
    padding: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  centered: {alignItems: 'center'},
}));
