import {observer} from 'mobx-react';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../components/app_context';
import AppTextInput from '../../components/controls/app_text_input';
import Button from '../../components/controls/button';
import {RecoverableTextContext} from '../../components/hooks/use_recoverable_text';
import Card from '../../components/layout/card';
import {HeaderlessScreenFrame} from '../../components/layout/screen_frame';
import ScrollPage from '../../components/layout/scroll_page';
import Section from '../../components/layout/section';
import EmptyState from '../../components/status/empty_state';
import AppText from '../../components/text/app_text';
import PresentationCrash from './presentation_crash';

/** An unmounting workspace saves today's note, unless it is over the length limit. */
function listOversizedNotes(store, label) {
  return Array.from(store.workspaces.values())
    .filter(workspace => workspace.noteDraft.isTooLong)
    .map(workspace => ({label, text: workspace.noteDraft.text}));
}

function RecoveryOptions({unsavedEntries, onReturn}) {
  const {t} = useTranslation();
  const {dialog} = useServices();
  const hasUnsavedText = unsavedEntries.length > 0;

  const confirmDiscard = () =>
    dialog.requestConfirmation({
      title: t('crash.discard.title'),
      message: t('crash.discard.message'),
      confirmLabel: t('crash.returnToStart'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });

  async function handleReturn() {
    if (!hasUnsavedText || (await confirmDiscard())) {
      onReturn();
    }
  }

  return (
    <>
      <EmptyState
        icon="warning"
        title={t('crash.title')}
        message={t(hasUnsavedText ? 'crash.unsavedMessage' : 'crash.message')}>
        <Button label={t('crash.returnToStart')} onPress={handleReturn} />
        {!hasUnsavedText && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('crash.hint')}
          </AppText>
        )}
      </EmptyState>
      {unsavedEntries.map(({label, text}, index) => (
        <Section key={index} title={label}>
          <Card>
            {/* An input, because iOS cannot select part of a Text. */}
            <AppTextInput
              multiline
              label={label}
              initialText={text}
              showSoftInputOnFocus={false}
            />
          </Card>
        </Section>
      ))}
    </>
  );
}

/** The root error boundary's screen. `resetErrorBoundary` remounts the app on the same store. */
export default observer(function CrashRecovery({resetErrorBoundary}) {
  const {t} = useTranslation();
  const store = useStore();
  const fieldEntries = useContext(RecoverableTextContext);
  // The first render precedes the unmounting of the failed screens, so their text is still there.
  const [unsavedEntries] = useState(() => [
    ...fieldEntries,
    ...listOversizedNotes(store, t('notes.editorLabel')),
  ]);

  return (
    <HeaderlessScreenFrame>
      <ScrollPage>
        {store.presentation.isActive ? (
          <PresentationCrash />
        ) : (
          <RecoveryOptions
            unsavedEntries={unsavedEntries}
            onReturn={resetErrorBoundary}
          />
        )}
      </ScrollPage>
    </HeaderlessScreenFrame>
  );
});
