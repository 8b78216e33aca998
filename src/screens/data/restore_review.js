import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices, useStore} from '../../components/app_context';
import FeatureRow from '../../components/cells/feature_row';
import {rowStyles} from '../../components/cells/row_styles';
import Button from '../../components/controls/button';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import Banner from '../../components/status/banner';
import AppText from '../../components/text/app_text';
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
            {t('backup.review.fewer', {lostCount})}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Sets the validated backup `candidate` beside the current data, and asks before replacing it. */
export default observer(function RestoreReview({
  candidate,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const {dialog} = useServices();
  const {backup, settings, subscription} = useStore();
  const createdAt = formatBackupTime(t, candidate.createdAt);
  const describeLogo = logo =>
    t(logo ? 'backup.review.present' : 'backup.review.absent');

  async function confirmReplacement() {
    const isConfirmed = await dialog.requestConfirmation({
      title: t('backup.confirmation.title'),
      message: t('backup.confirmation.message', {createdAt}),
      confirmLabel: t('backup.confirmation.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    // The subscription can lapse while the dialog is open.
    if (isConfirmed && subscription.canUse('restore')) {
      onConfirm();
    }
  }

  return (
    <ScrollPage>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <AppText variant="title" role="heading">
        {t('backup.review.title')}
      </AppText>
      <AppText color="textSecondary">{t('backup.review.description')}</AppText>
      <CardList>
        <FeatureRow
          icon="archive"
          title={createdAt}
          description={t('backup.review.createdAt')}
        />
        <HeaderRow />
        {backup.restore.counts.map(({type, currentCount, backupCount}) => (
          <ComparisonRow
            key={type}
            label={t(`backup.review.rows.${type}`)}
            currentValue={currentCount}
            backupValue={backupCount}
            lostCount={currentCount - backupCount}
          />
        ))}
        <ComparisonRow
          label={t('backup.review.rows.logo')}
          currentValue={describeLogo(settings.logoUri)}
          backupValue={describeLogo(candidate.logo)}
        />
      </CardList>
      {backup.hasChanges && <Banner message={t('backup.review.changesLost')} />}
      <Button
        variant="destructive"
        label={t('backup.review.action')}
        onPress={confirmReplacement}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </ScrollPage>
  );
});
