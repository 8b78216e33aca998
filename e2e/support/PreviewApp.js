import i18n from '../../src/locales/i18n';

/** Drives the preview as a user would. `t` gives the labels in the language under test. */
export default class PreviewApp {
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.t = i18n.getFixedT(language);
  }

  /** Loads the preview with the URL `parameters`. Storage persists within a test. */
  async load(parameters = {}) {
    await this.page.goto(
      `/?${new URLSearchParams({language: this.language, today: '2027-01-08', ...parameters})}`,
    );
  }

  /** Loads the preview for the first time and accepts the disclaimer. */
  async launch(parameters) {
    await this.load(parameters);
    await this.page.getByTestId('accept-disclaimer').click();
  }

  /** Returns the visible control with `role` whose name is the text of `key`. */
  getControl(role, key) {
    return this.page.getByRole(role, {name: this.t(key), exact: true}).last();
  }

  pressButton(key) {
    return this.getControl('button', key).click();
  }

  /** Presses the button `key` and picks `file`: a path, or `{name, mimeType, buffer}`. */
  async chooseFile(key, file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(key),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Clicks `control`, and resolves to the path of the file that it downloads. */
  async downloadFile(control) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      control.click(),
    ]);
    return download.path();
  }

  /** Selects a bottom tab or a workspace tab by the text of `key`. */
  selectTab(key) {
    return this.page
      .getByRole('tab', {name: new RegExp(`^${this.t(key)}`)})
      .click();
  }

  async selectMenuItem(key) {
    await this.pressButton('workspace.menu');
    await this.getControl('menuitem', key).click();
  }

  getClientRow(name) {
    return this.page.getByTestId('client-row').filter({hasText: name});
  }

  async openClient(name, tabId = 'board') {
    await this.getClientRow(name).click();
    await this.selectTab(`workspace.tabs.${tabId}`);
  }

  pressPickerRow(key) {
    return this.page.getByRole('button', {name: `${this.t(key)}:`}).click();
  }

  async pickDateTime(key, value) {
    await this.pressPickerRow(key);
    await this.page.getByLabel(this.t(key), {exact: true}).fill(value);
    await this.pressButton('common.done');
  }

  async pickOption(key, value) {
    await this.pressPickerRow(key);
    await this.getControl('listbox', key).selectOption(value);
    await this.pressPickerRow(key);
  }

  async fillClientEditor({
    familyName,
    givenName,
    sex,
    birthDate,
    birthTime,
    municipalityCode,
  }) {
    await this.getControl('textbox', 'clients.fields.familyName').fill(
      familyName,
    );
    await this.getControl('textbox', 'clients.fields.givenName').fill(
      givenName,
    );
    await this.getControl('radio', `clients.sex.${sex}`).click();
    await this.pickDateTime('clients.fields.birthDate', birthDate);
    await this.pickDateTime('clients.fields.birthTime', birthTime);
    await this.pickOption(
      'clients.fields.prefectureCode',
      municipalityCode.slice(0, 2),
    );
    await this.pickOption('clients.fields.municipalityCode', municipalityCode);
  }

  /** Drags sideways from `startX` to `endX` at height `y`. */
  async dragHorizontally({startX, endX, y}) {
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(endX, y, {steps: 8});
    await this.page.mouse.up();
  }

  /** Sets the storage stand-in's fault: 'full', 'unreadable' or null. */
  setStorageFault(fault) {
    return this.page.evaluate(value => {
      window.previewServices.storage.fault = value;
    }, fault);
  }
}
