import { expect } from '@playwright/test';
import { decodeEscPos } from './decodeEscPos';
import type { Phone } from './Phone';

/** Pairs the first fake printer in Settings. It starts and ends on Home. */
export async function pairPrinter(phone: Phone) {
  await phone.pressControl('Settings');
  await phone.pressControl(/^Printer, /);
  await phone.pressControl('RPP-02N');
  await phone.pressControl('Done');
  await phone.pressControl('Back');
}

/** Waits for a job to finish, and returns what the fake printer has received since the app started. */
export async function waitForPrintouts(phone: Phone) {
  await expect(phone.getText('Sent to the printer')).toBeVisible();
  const printouts: number[][] = await phone.page.evaluate(() =>
    JSON.parse(sessionStorage.getItem('printouts') ?? '[]'),
  );
  return printouts.map(bytes => decodeEscPos(bytes));
}
