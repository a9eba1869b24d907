import { addDays, type Dog } from '@doorstep/core';
import { buildDog, buildHistory } from '@doorstep/core/testing';
import { writeRecords } from '../../dev/server/emulatorAdmin';
import type { Device } from './device';

/** Gives the signed-in account a dog whose history ends yesterday, and waits for Today. */
export async function seedDog(
  device: Device,
  { name = 'Maple', ...overrides }: Partial<Dog> = {},
  history: Parameters<typeof buildHistory>[0] = [],
) {
  const userId = await device.getUid();
  const currentDate = await device.page.evaluate(() =>
    new Date().toLocaleDateString('sv'),
  );
  await writeRecords(userId, {
    dogs: [buildDog({ userId, name, createdAt: Date.now(), ...overrides })],
    sessions: buildHistory(history, addDays(currentDate, -history.length)),
  });
  await device.getControl('Start session').waitFor();
}
