import { expect } from '@playwright/test';
import { SAMPLE_STROKE } from '../../dev/seed/sampleFiles';
import { showBarcode } from './camera';
import type { Phone } from './Phone';

export async function openNextStop(phone: Phone) {
  await phone.pressControl(/^Open active route/);
  await phone.pressControl(/^Next stop/);
}

export async function scanAndConfirm(phone: Phone, value: string) {
  await showBarcode(phone, value);
  await phone.pressControl('Confirm');
  await expect(phone.getControl('Type code')).toBeVisible();
}

export async function getSignaturePadBox(phone: Phone) {
  const box = await phone.getControl('Signature pad', 'img').boundingBox();
  if (!box) {
    throw new Error('The signature pad is not visible');
  }
  return box;
}

export async function drawSignature(phone: Phone, stroke = SAMPLE_STROKE) {
  const { mouse } = phone.page;
  const box = await getSignaturePadBox(phone);
  const left = box.x + box.width - 300;
  const top = box.y + box.height / 2 - 50;
  for (const [index, { x, y }] of stroke.entries()) {
    await mouse.move(left + x, top + y);
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
