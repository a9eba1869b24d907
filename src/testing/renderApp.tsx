import { buildDog } from '@doorstep/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { getAccountStore } from '../store/accountStore';
import { saveCurrentUid } from '../store/currentUid';
import { ensureUser } from '../store/userActions';
import { createTestServices, TEST_UID } from './testServices';

/** Long enough for a sheet to close and for the clock to be polled. */
const SETTLE_DURATION_MS = 1_100;

jest.useFakeTimers();

export async function advanceTimers(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTimers();
}

/** Renders the whole app for a signed-in owner who has `dogs` and `sessions`. */
export async function renderApp({
  dogs = [buildDog()],
  sessions = [],
  services = createTestServices(),
} = {}) {
  const store = getAccountStore(services.keyValueStore, TEST_UID);
  saveCurrentUid(services.keyValueStore, TEST_UID);
  ensureUser(store, services.clock.getNow());
  store.dogs.saveRecords(dogs);
  store.sessions.saveRecords(sessions);
  await launchApp(services);
  return { services, store };
}

/** Of several controls with `label`, presses the last, which is the one in an open sheet. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await advanceTimers();
}
