import { expect } from '@playwright/test';
import { captureCode } from './api';

/** Drives the preview as a user does. Earlier screens stay in the DOM, so locators match only what is visible. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
  }

  /** The last match is the one on the top sheet. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getLabelled(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last();
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  /** Searches the confirmation alone, because the button that opened it often has the same name. */
  confirmDialog(buttonName) {
    return this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  selectTab(name) {
    return this.getControl('tab', name).click();
  }

  selectChip(name) {
    return this.getControl('radio', name).click();
  }

  fillField(label, text) {
    return this.getLabelled(label).fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label, value) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.pressButton('Done');
  }

  async requestCode(phone) {
    await this.page.goto(process.env.PREVIEW_URL);
    await this.fillField('Mobile number', phone);
    return captureCode(phone, () => this.pressButton('Send code'));
  }

  async signIn({ phone }) {
    await this.fillField('6-digit code', await this.requestCode(phone));
    await expect(this.getText('Enter your code')).toBeHidden();
  }

  /** Call it before signing in. No poll is answered, so screens keep the state that they have loaded. */
  suspendChangeFeed() {
    return this.page.route(
      url => url.pathname === '/api/notifications',
      () => undefined,
    );
  }

  /** Presses the button, and returns the name of the file that it shares. */
  async captureSharedFileName(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return (await download).suggestedFilename();
  }

  /** Returns the number of times that `runSteps` presses the screen. Typing is not counted. */
  async countTaps(runSteps) {
    const counter = await this.page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      document.addEventListener(
        'pointerdown',
        () => (state.tapCount += 1),
        true,
      );
      return state;
    });
    await runSteps();
    return counter.evaluate(state => state.tapCount);
  }

  async selectPatient(name) {
    await this.fillField('Name, phone or file no.', name);
    await this.pressButton(new RegExp(`^${name}`));
  }
}
