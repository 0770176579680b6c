import { expect, type Page } from '@playwright/test';
import { TEST_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';

type Role = Parameters<Page['getByRole']>[0];

/** The app in Chromium, operated as a driver would. */
export class Phone {
  /** What the stand-ins reported, such as "Opened waze://…". */
  readonly deviceLog: string[] = [];

  constructor(
    readonly page: Page,
    private readonly companyCode: string,
  ) {
    page.on('console', message => {
      if (message.type() === 'info') {
        this.deviceLog.push(message.text());
      }
    });
  }

  /** Earlier screens of the stack stay in the DOM, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressControl(name: string | RegExp, role: Role = 'button') {
    return this.getControl(name, role).click();
  }

  fillField(label: string, text: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }

  async submitSignIn({
    username = TEST_DRIVER.username,
    password = TEST_PASSWORD,
  } = {}) {
    await this.fillField('Company code', this.companyCode);
    await this.fillField('Username', username);
    await this.fillField('Password', password);
    await this.pressControl('Sign in');
  }

  /** Signs in and waits until Home has its data. */
  async signIn(username?: string) {
    await this.submitSignIn({ username });
    await expect(this.getControl('Settings')).toBeVisible();
    await expect(this.getControl('Loading', 'progressbar')).toHaveCount(0);
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Sets a switch of dev/standIns/deviceSwitches.ts, such as "airplaneMode". */
  setSwitch(name: string, isOn: boolean) {
    return this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: `switch:${name}`, value: String(isOn) },
    );
  }
}
