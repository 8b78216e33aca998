import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import IconButton from '../../components/controls/icon_button';

export default observer(function SwapButton() {
  const {t} = useTranslation();
  const {comparison, subscription} = useStore();
  return (
    <IconButton
      icon="swap"
      label={t('compare.swap')}
      disabled={!comparison.isComplete || !subscription.canUse('compare')}
      onPress={() => comparison.swapClients()}
    />
  );
});
