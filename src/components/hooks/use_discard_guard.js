import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../app_context';

/**
 * While `hasUnsavedInput`, asks with `message` before the screen closes by button, gesture or
 * Android's back button. Returns `allowLeaving()`, which lets the screen close without asking.
 */
export default function useDiscardGuard(hasUnsavedInput, message) {
  const {t} = useTranslation();
  const {dialog} = useServices();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  const confirmDiscard = () =>
    dialog.requestConfirmation({
      title: t('common.discard.title'),
      message: message ?? t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
