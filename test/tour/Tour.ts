import { expect, type Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import type { ScreenParams } from '../../src/shared/types/navigation';
import type { Phone } from '../support/Phone';

type Role = Parameters<Page['getByRole']>[0];

/** Each visit starts on Home, opens its screen and calls `inspectView` in each state. */
export type ScreenVisits = Partial<
  Record<keyof ScreenParams, (tour: Tour) => Promise<void>>
>;

/** Operates the app by translation key, so that one script serves every language. */
export class Tour {
  readonly t: TFunction;

  constructor(
    readonly phone: Phone,
    language: Language,
    private readonly onView: (viewName: string) => Promise<void>,
  ) {
    this.t = createI18n(language).t;
  }

  /** Presses the control whose label is, or has as its first part, the text of `key`. */
  pressByKey(key: ParseKeys, role: Role = 'button') {
    // A sheet's controls follow those of the screen below it.
    return this.phone
      .getControl(new RegExp(`^${this.t(key)}(,|$)`), role)
      .last()
      .click();
  }

  /** Presses the first of several rows, found by sample data in their labels. */
  pressFirstMatch(label: RegExp, role: Role = 'button') {
    return this.phone.getControl(label, role).first().click();
  }

  fillByKey(key: ParseKeys, text: string) {
    return this.phone.fillField(this.t(key), text);
  }

  async inspectView(viewName: string) {
    await expect(
      this.phone.getControl(this.t('common.loading'), 'progressbar'),
    ).toHaveCount(0);
    await this.onView(viewName);
  }

  /** Opens a sheet with the control of `key`, inspects it and closes it. */
  async inspectSheet(key: ParseKeys, viewName: string) {
    await this.pressByKey(key);
    await this.inspectView(viewName);
    await this.pressByKey('common.goBack');
  }
}
