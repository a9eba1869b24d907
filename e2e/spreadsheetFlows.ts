import type { Device } from './support/device';

export async function chooseFile(
  device: Device,
  name: string,
  text: string,
  onPickerOpen?: () => Promise<void>,
) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tapControl(/^Choose a(nother)? file$/);
  await onPickerOpen?.();
  const file = { name, mimeType: '', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
