import {useTranslation} from 'react-i18next';
import Button from '../../components/controls/button';
import useEndPresentation from '../../components/hooks/use_end_presentation';
import EmptyState from '../../components/status/empty_state';

/** Keeps unsaved notes and the way to the client list hidden until presentation mode is ended. */
export default function PresentationCrash() {
  const {t} = useTranslation();
  const endPresentation = useEndPresentation();
  return (
    <EmptyState
      icon="warning"
      title={t('crash.title')}
      message={t('presentation.crashMessage')}>
      <Button
        variant="secondary"
        label={t('presentation.end')}
        onPress={endPresentation}
      />
    </EmptyState>
  );
}
