import {action, observable} from 'mobx';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import TextButton from '../../src/components/controls/text_button';
import Card from '../../src/components/layout/card';
import Row from '../../src/components/layout/row';
import AppText from '../../src/components/text/app_text';
import ModalCard from '../views/modal_card';

const TOAST_DURATION_MS = 2000;

const state = observable(
  {question: null, toastMessage: null},
  {},
  {deep: false},
);
const updateState = action(changes => Object.assign(state, changes));
let toastTimerId;

export const dialog = {
  requestChoice: question =>
    new Promise(resolve => updateState({question: {...question, resolve}})),
  requestConfirmation: ({confirmLabel, isDestructive, ...question}) =>
    dialog
      .requestChoice({
        ...question,
        options: [{value: true, label: confirmLabel, isDestructive}],
      })
      .then(Boolean),
};

export const toast = {
  showMessage(toastMessage) {
    updateState({toastMessage});
    clearTimeout(toastTimerId);
    toastTimerId = setTimeout(
      () => updateState({toastMessage: null}),
      TOAST_DURATION_MS,
    );
  },
};

function QuestionDialog({title, message, options, cancelLabel, resolve}) {
  function answerQuestion(value) {
    updateState({question: null});
    resolve(value);
  }

  return (
    <ModalCard
      role="alertdialog"
      aria-label={title}
      onClose={() => answerQuestion(null)}>
      <AppText variant="large" isBold>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      <Row justify="flex-end" canWrap>
        <TextButton
          variant="body"
          label={cancelLabel}
          onPress={() => answerQuestion(null)}
        />
        {options.map(({value, label, isDestructive}) => (
          <TextButton
            key={label}
            variant="body"
            label={label}
            color={isDestructive ? 'danger' : 'accent'}
            isBold
            onPress={() => answerQuestion(value)}
          />
        ))}
      </Row>
    </ModalCard>
  );
}

/** Renders what the `dialog` and `toast` stand-ins show. */
export default observer(function Overlays() {
  return (
    <>
      {state.question && <QuestionDialog {...state.question} />}
      {state.toastMessage && (
        <Card role="status" style={styles.toast}>
          <AppText variant="footnote">{state.toastMessage}</AppText>
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: 80,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingVertical: 10,
    pointerEvents: 'none',
    boxShadow: '0 4px 16px #0003',
  },
});
