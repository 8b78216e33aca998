import {debounce} from 'es-toolkit/function/debounce';
import {observable, runInAction} from 'mobx';

const TOAST_DURATION_MS = 2000;

/** Holds the visible message, which views/overlays.js renders. */
export default class BrowserToast {
  message = observable.box(null);
  scheduleDismissal = debounce(() => this.setMessage(null), TOAST_DURATION_MS);

  showMessage(message) {
    this.setMessage(message);
    this.scheduleDismissal();
  }

  setMessage(message) {
    runInAction(() => this.message.set(message));
  }
}
