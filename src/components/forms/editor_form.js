import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef, useState} from 'react';
import {FormProvider, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {PaidFeatureError} from '../../stores/paid_features';
import {useServices} from '../app_context';
import Button from '../controls/button';
import SaveButton from '../header/save_button';
import useDiscardGuard from '../hooks/use_discard_guard';
import ScrollPage from '../layout/scroll_page';
import Banner from '../status/banner';

/**
 * The body of a modal editor for a react-hook-form `form`. It puts Save in the header, asks
 * before discarding, and keeps the input with Retry when `onSave(fields)` rejects. A
 * PaidFeatureError opens the Paywall over the input instead.
 *
 * `onSaved(result)` and `onDeleted()` leave the screen; both go back by default. `onDelete()`
 * resolves to whether the record was deleted.
 */
export default function EditorForm({
  form,
  onSave,
  onSaved,
  deleteLabel,
  onDelete,
  onDeleted,
  children,
}) {
  const {t} = useTranslation();
  const {toast} = useServices();
  const navigation = useNavigation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const allowLeaving = useDiscardGuard(isDirty);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const scrollRef = useRef(null);
  // A second tap can arrive before the button renders as disabled.
  const hasStartedSavingRef = useRef(false);

  function leaveEditor(navigate = () => navigation.goBack(), result) {
    allowLeaving();
    // The user may have cancelled while the write was under way.
    if (navigation.isFocused()) {
      navigate(result);
    }
  }

  async function saveFields(fields) {
    if (hasStartedSavingRef.current) {
      return;
    }
    hasStartedSavingRef.current = true;
    try {
      leaveEditor(onSaved, await onSave(fields));
    } catch (error) {
      hasStartedSavingRef.current = false;
      if (error instanceof PaidFeatureError) {
        Keyboard.dismiss();
        navigation.navigate('Paywall', {feature: error.feature});
      } else {
        setHasSaveFailed(true);
        scrollRef.current?.scrollTo({y: 0, animated: false});
      }
    }
  }

  async function deleteRecord() {
    if (await onDelete()) {
      leaveEditor(onDeleted);
    }
  }

  const submitForm = form.handleSubmit(saveFields, () =>
    toast.showMessage(t('validation.checkFields')),
  );
  const submitFormRef = useRef(submitForm);
  useLayoutEffect(() => {
    submitFormRef.current = submitForm;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <SaveButton
          isSaving={isSubmitting}
          onPress={() => submitFormRef.current()}
        />
      ),
    });
  }, [navigation, isSubmitting]);

  return (
    <FormProvider {...form}>
      <ScrollPage ref={scrollRef}>
        {hasSaveFailed && (
          <Banner
            tone="error"
            message={t('common.saveFailed')}
            actionLabel={t('common.retry')}
            onAction={() => submitForm()}
          />
        )}
        {children}
        {onDelete && (
          <Button
            variant="destructive"
            icon="delete"
            label={deleteLabel}
            onPress={deleteRecord}
          />
        )}
      </ScrollPage>
    </FormProvider>
  );
}
