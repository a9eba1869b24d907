import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the listeners that are still subscribed to React Native's mocked `AppState`. */
export async function changeAppState(status: 'active' | 'background') {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    subscribedCalls.forEach(([, listener]) => listener(status)),
  );
}
