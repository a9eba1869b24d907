import { act } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

export async function setOnline({ connectivity }, isOnline: boolean) {
  act(() => connectivity.setOnline(isOnline));
  await advanceTimers();
}

/** Reports to the rendered app that Firebase has no signed-in user. */
export async function invalidateSignIn({ backend }) {
  const [setFirebaseUid] = backend.auth.subscribeToUid.mock.lastCall;
  await act(async () => setFirebaseUid(null));
}
