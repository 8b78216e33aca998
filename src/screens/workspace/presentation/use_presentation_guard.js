import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../components/app_context';
import BackButton from '../../../components/header/back_button';

/** While `isPresenting`, removes the back button and the iOS swipe, and refuses Android's back. */
export default function usePresentationGuard(isPresenting) {
  const {t} = useTranslation();
  const {toast} = useServices();
  const navigation = useNavigation();

  usePreventRemove(isPresenting, () =>
    toast.showMessage(t('presentation.backBlocked')),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      gestureEnabled: !isPresenting,
      headerLeft: () => (isPresenting ? null : <BackButton />),
    });
  }, [navigation, isPresenting]);
}
