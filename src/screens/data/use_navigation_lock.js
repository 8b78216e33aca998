import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../components/app_context';

/** Keeps the screen open while `isLocked`, and answers an attempt to leave with a toast. */
export default function useNavigationLock(isLocked) {
  const {t} = useTranslation();
  const {toast} = useServices();
  usePreventRemove(isLocked, () => toast.showMessage(t('backup.pleaseWait')));
}
