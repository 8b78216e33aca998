import {Alert} from 'react-native';

/** Resolves to the `value` of the pressed one of `buttons`, or to null on cancel. */
function showAlert({title, message, cancelLabel}, buttons) {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [{text: cancelLabel, style: 'cancel', value: null}, ...buttons].map(
        ({value, ...button}) => ({...button, onPress: () => resolve(value)}),
      ),
      {cancelable: true, onDismiss: () => resolve(null)},
    );
  });
}

export default class Dialog {
  /** Resolves to true when the user chooses `confirmLabel`, and to false otherwise. */
  async requestConfirmation({confirmLabel, isDestructive, ...alert}) {
    const style = isDestructive ? 'destructive' : 'default';
    return Boolean(
      await showAlert(alert, [{text: confirmLabel, style, value: true}]),
    );
  }

  /** Offers two `options`, each `{value, label}`. Resolves to a value, or to null on cancel. */
  requestChoice({options, ...alert}) {
    return showAlert(
      alert,
      options.map(({value, label}) => ({text: label, value})),
    );
  }
}
