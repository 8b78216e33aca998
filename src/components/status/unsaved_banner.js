import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import usePagePadding from '../layout/use_page_padding';
import Banner from './banner';

export default observer(function UnsavedBanner() {
  const {t} = useTranslation();
  const store = useStore();
  const {paddingHorizontal} = usePagePadding();
  if (!store.hasUnsavedChanges) {
    return null;
  }
  return (
    <View style={{paddingHorizontal, paddingVertical: SPACING.xs}}>
      <Banner
        tone="error"
        message={t('common.unsavedChanges')}
        actionLabel={t('common.retry')}
        onAction={() => store.retrySaving()}
      />
    </View>
  );
});
