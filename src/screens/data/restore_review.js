import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../components/app_context';
import PageFooter, {FooterButton} from '../../components/layout/page_footer';
import Row from '../../components/layout/row';
import ScrollPage from '../../components/layout/scroll_page';
import Banner from '../../components/status/banner';
import AppText from '../../components/text/app_text';
import {formatBackupTime} from './backup_text';
import RestoreComparison from './restore_comparison';

/** Asks before the validated backup `candidate` replaces the current data. */
export default observer(function RestoreReview({
  candidate,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const {dialog} = useServices();
  const {backup, subscription} = useStore();
  const createdAt = formatBackupTime(t, candidate.createdAt);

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
    <>
      <ScrollPage>
        <AppText variant="title" role="heading">
          {t('backup.review.title')}
        </AppText>
        <AppText color="textSecondary">
          {t('backup.review.description')}
        </AppText>
        {backup.hasChanges && (
          <Banner message={t('backup.review.changesLost')} />
        )}
        <RestoreComparison candidate={candidate} />
      </ScrollPage>
      <PageFooter>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <Row canWrap>
          <FooterButton
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
          <FooterButton
            variant="destructive"
            label={t('backup.review.action')}
            onPress={confirmReplacement}
          />
        </Row>
      </PageFooter>
    </>
  );
});
