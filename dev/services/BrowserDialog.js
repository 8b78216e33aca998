import {observable, runInAction} from 'mobx';

/** Holds the open question, which views/overlays.js renders. */
export default class BrowserDialog {
  question = observable.box(null, {deep: false});

  requestChoice(question) {
    return new Promise(resolve => {
      const onAnswer = value => {
        this.setQuestion(null);
        resolve(value);
      };
      this.setQuestion({...question, onAnswer});
    });
  }

  async requestConfirmation({confirmLabel, isDestructive, ...question}) {
    const options = [{value: true, label: confirmLabel, isDestructive}];
    return Boolean(await this.requestChoice({...question, options}));
  }

  setQuestion(question) {
    runInAction(() => this.question.set(question));
  }
}
