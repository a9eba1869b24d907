import type { Locator, Page } from '@playwright/test';
import { DEV_SERVER_URL } from '../../dev/addresses';

/** Longer than the interval within which the app treats two taps as one. */
const TAP_INTERVAL_MS = 320;

export interface DisplayOptions {
  /** Replaces the name of the test login's first dog. */
  dogName: string | undefined;
  fontScale: number;
}

type Label = string | RegExp;

/** One phone, operated as its owner would. String labels match exactly. */
export class Device {
  private lastTapAt = 0;

  constructor(readonly page: Page) {}

  getText(text: Label) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Finds a button, tab, checkbox, radio button or switch by its accessibility label. */
  getControl(name: Label) {
    const roles = ['button', 'tab', 'checkbox', 'radio', 'switch'] as const;
    return roles
      .map(role => this.page.getByRole(role, { name, exact: true }))
      .reduce((first, second) => first.or(second));
  }

  async tapLocator(locator: Locator) {
    await this.page.waitForTimeout(
      Math.max(0, this.lastTapAt + TAP_INTERVAL_MS - Date.now()),
    );
    await locator.click();
    this.lastTapAt = Date.now();
  }

  /** Of several matches, taps the last, which is the one in an open sheet. */
  async tapControl(name: Label) {
    await this.tapLocator(this.getControl(name).last());
  }

  async scrollToText(text: Label) {
    await this.getText(text).evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
  }

  async fillField(label: Label, text: string) {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text);
  }

  /** Runs a dev action, or sets a dev choice to `value`. */
  async runDevControl(id: string, value?: string) {
    await this.page.waitForFunction('window.devControls');
    await this.page.evaluate(
      ([controlId, choice]) => {
        const control = window.devControls.get(controlId);
        return choice ? control.setValue(choice) : control.runAction();
      },
      [id, value],
    );
  }

  /** Also restarts a running app, as when the system has terminated it. */
  async launchApp() {
    await this.page.goto(`${DEV_SERVER_URL}/app`);
  }

  async chooseLogin(loginId: string) {
    await this.tapLocator(this.page.getByTestId(`login-${loginId}`));
  }

  /** Launches the app when needed, and resolves once Today or Dog Setup is shown. */
  async signIn(loginId: string) {
    if (!this.page.url().startsWith(DEV_SERVER_URL)) {
      await this.launchApp();
    }
    await this.tapControl('Sign in with Apple');
    await this.chooseLogin(loginId);
    await this.getControl('Today')
      .or(this.getText('Who are we helping?'))
      .waitFor();
  }

  getUid() {
    return this.page.evaluate(() => localStorage.getItem('main:currentUid'));
  }
}
