import SimpleToast from 'react-native-simple-toast';

export default class Toast {
  showMessage(message) {
    SimpleToast.show(message, SimpleToast.SHORT);
  }
}
