import {Alert} from 'react-native';

export default class Dialog {
  /** Resolves to true when the user chooses `confirmLabel`, and to false otherwise. */
  requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
  }) {
    return new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        {cancelable: true, onDismiss: () => resolve(false)},
      );
    });
  }
}
