import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import TextButton from '../../src/components/controls/text_button';
import Card from '../../src/components/layout/card';
import Row from '../../src/components/layout/row';
import AppText from '../../src/components/text/app_text';
import ModalCard from './modal_card';

function QuestionDialog({title, message, options, cancelLabel, onAnswer}) {
  return (
    <ModalCard
      role="alertdialog"
      aria-label={title}
      onClose={() => onAnswer(null)}>
      <AppText variant="large" isBold>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      <Row justify="flex-end" canWrap>
        <TextButton
          variant="body"
          label={cancelLabel}
          onPress={() => onAnswer(null)}
        />
        {options.map(({value, label, isDestructive}) => (
          <TextButton
            key={label}
            variant="body"
            label={label}
            color={isDestructive ? 'danger' : 'accent'}
            isBold
            onPress={() => onAnswer(value)}
          />
        ))}
      </Row>
    </ModalCard>
  );
}

/** Renders what the `dialog` and `toast` stand-ins show. */
export default observer(function Overlays({dialog, toast}) {
  const question = dialog.question.get();
  const toastMessage = toast.message.get();

  return (
    <>
      {question && <QuestionDialog {...question} />}
      {toastMessage && (
        <Card role="status" style={styles.toast}>
          <AppText variant="footnote">{toastMessage}</AppText>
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
