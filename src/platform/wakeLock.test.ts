import { createNativeWakeLock } from './wakeLock';

let mockIsScreenKeptOn;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));

function acquireTwoLocks() {
  mockIsScreenKeptOn = false;
  const wakeLock = createNativeWakeLock();
  return [wakeLock.acquireLock(), wakeLock.acquireLock()];
}

describe('createNativeWakeLock', () => {
  it('keeps the screen on while one holder remains', () => {
    const [releaseFirst] = acquireTwoLocks();
    releaseFirst();
    expect(mockIsScreenKeptOn).toBe(true);
  });

  it('lets the screen turn off after the last release', () => {
    const [releaseFirst, releaseSecond] = acquireTwoLocks();
    releaseFirst();
    releaseSecond();
    expect(mockIsScreenKeptOn).toBe(false);
  });

  it('counts a repeated release once', () => {
    const [releaseFirst] = acquireTwoLocks();
    releaseFirst();
    releaseFirst();
    expect(mockIsScreenKeptOn).toBe(true);
  });
});
