import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {rowStyles} from '../../components/cells/row_styles';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import {CardList} from '../../components/layout/card';
import AppText from '../../components/text/app_text';
import {formatFullName} from '../../locales/formatters';
import {SPACING} from '../../theme/metrics';

/** A button that shows the `client` of one side, if any, and opens its picker. */
export default function ClientSelect({label, client, onPress}) {
  const {t} = useTranslation();
  const name = client && formatFullName(client);
  return (
    <CardList style={rowStyles.fill}>
      <Touchable
        aria-label={`${label}: ${name ?? t('common.select')}`}
        onPress={onPress}
        style={[rowStyles.row, styles.button]}>
        <AppText
          color={client ? 'text' : 'textSecondary'}
          isSerif={Boolean(client)}
          isCompact
          numberOfLines={1}
          style={rowStyles.fill}>
          {name ?? label}
        </AppText>
        <Icon name="chevronDown" size={16} />
      </Touchable>
    </CardList>
  );
}

const styles = StyleSheet.create({
  button: {gap: SPACING.xs, paddingHorizontal: SPACING.md},
});
