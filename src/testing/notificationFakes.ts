import { createMemoryNotifier } from '../../dev/fakes/memoryNotifier';

export function createNotificationFakes() {
  const notifier = createMemoryNotifier({
    getSettings: jest.fn(async () => ({
      isAllowed: true,
      allowsExactAlarms: true,
    })),
    requestPermission: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),
  });
  return { services: { notifier } };
}
