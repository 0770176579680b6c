import type { Phone } from './Phone';

/** Holds a Code 128 label in front of the preview's camera, once that is running. */
export async function showBarcode(phone: Phone, value: string) {
  await phone.getControl(/^Turn the torch/).waitFor();
  await phone.page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('barcode', { detail })),
    value,
  );
}

/** Presses the button of a picker, and chooses `file` in it. */
export async function pickFile(
  phone: Phone,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl(buttonName);
  await (await fileChooser).setFiles(file);
}
