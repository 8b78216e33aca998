import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import FeatureRow from '../../components/cells/feature_row';
import {rowStyles} from '../../components/cells/row_styles';
import {CardList} from '../../components/layout/card';
import AppText from '../../components/text/app_text';
import {formatInteger} from '../../locales/formatters';
import {formatBackupTime} from './backup_text';

function HeaderRow() {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={rowStyles.row}>
      <View style={rowStyles.fill} />
      {['current', 'backup'].map(column => (
        <AppText
          key={column}
          variant="caption"
          color="textSecondary"
          align="right"
          isCompact
          style={rowStyles.fill}>
          {t(`backup.review.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

function ComparisonRow({label, currentValue, backupValue, lostCount = 0}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.review.rowLabel', {
        label,
        currentValue,
        backupValue,
      })}
      style={rowStyles.row}>
      <AppText isCompact style={rowStyles.fill}>
        {label}
      </AppText>
      <AppText
        color="textSecondary"
        align="right"
        isCompact
        style={rowStyles.fill}>
        {currentValue}
      </AppText>
      <View style={rowStyles.fill}>
        <AppText align="right" isBold isCompact>
          {backupValue}
        </AppText>
        {lostCount > 0 && (
          <AppText variant="caption" color="danger" align="right" isCompact>
            {t('backup.review.fewer', {lostCount: formatInteger(lostCount)})}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** A table of what the validated backup `candidate` holds, beside the current data. */
export default observer(function RestoreComparison({candidate}) {
  const {t} = useTranslation();
  const {backup, settings} = useStore();
  const describeLogo = logo =>
    t(logo ? 'backup.review.present' : 'backup.review.absent');
  return (
    <CardList>
      <FeatureRow
        icon="archive"
        title={formatBackupTime(t, candidate.createdAt)}
        description={t('backup.review.createdAt')}
      />
      <HeaderRow />
      {backup.restore.counts.map(({type, currentCount, backupCount}) => (
        <ComparisonRow
          key={type}
          label={t(`backup.review.rows.${type}`)}
          currentValue={formatInteger(currentCount)}
          backupValue={formatInteger(backupCount)}
          lostCount={currentCount - backupCount}
        />
      ))}
      <ComparisonRow
        label={t('backup.review.rows.logo')}
        currentValue={describeLogo(settings.logoUri)}
        backupValue={describeLogo(candidate.logo)}
      />
    </CardList>
  );
});
