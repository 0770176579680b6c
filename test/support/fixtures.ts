import { test as baseTest, expect } from '@playwright/test';
import type { Fleet } from '../../dev/seed/seedFleet';
import { servePreview } from './browser';
import { Phone } from './Phone';
import { startTestBackend, type TestBackend } from './startTestBackend';

export { expect };

/** Each worker has a real backend; each test has its own company and a newly installed app. */
export const test = baseTest.extend<
  { fleet: Fleet; phone: Phone },
  { backend: TestBackend; phoneUrl: string }
>({
  backend: [
    // Playwright requires the first parameter to be a destructuring pattern.
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stopBackend();
    },
    { scope: 'worker' },
  ],
  phoneUrl: [
    async ({ backend }, provide) => {
      const { phoneUrl, stopPreview } = await servePreview(backend.url);
      await provide(phoneUrl);
      await stopPreview();
    },
    { scope: 'worker' },
  ],
  async fleet({ backend }, provide) {
    await provide(await backend.createFleet());
  },
  async phone({ page, phoneUrl, fleet }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const phone = new Phone(page, fleet.companyCode);
    await page.goto(phoneUrl);
    await provide(phone);
    expect(uncaughtErrors).toEqual([]);
  },
});
