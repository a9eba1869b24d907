import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

describe('createNativeConnectivity', () => {
  it('is online before the first report', () => {
    expect(createNativeConnectivity().isOnline()).toBe(true);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const connectivity = createNativeConnectivity();
    emitState({ isConnected });
    expect(connectivity.isOnline()).toBe(expected);
  });

  it('notifies a listener only when isOnline changes', () => {
    const listener = jest.fn();
    createNativeConnectivity().subscribe(listener);

    emitState({ type: 'wifi', isConnected: true });
    emitState({ type: 'cellular', isConnected: true });
    emitState({ type: 'none', isConnected: false });
    emitState({ type: 'none', isConnected: false });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('refreshes the state when the app returns to the foreground', () => {
    createNativeConnectivity();
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
