import { buildDog } from '@doorstep/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setActiveDog } from '../../../store/dogActions';
import { buildCoachResponse } from '../../../testing/coachFakes';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

export const TWO_DOGS = [
  buildDog(),
  buildDog({ id: 'dog-2', name: 'Biscuit' }),
];

export async function renderCoach(options?: Parameters<typeof renderApp>[0]) {
  const { services, store } = await renderApp(options);
  await pressControl('Coach');
  return { services, store, coach: services.backend.coach };
}

/** A new `keyValueStore` identity makes the app reload every table from storage. */
export async function restartOnCoach(services) {
  screen.unmount();
  await launchApp({
    ...services,
    keyValueStore: { ...services.keyValueStore },
  });
  await pressControl('Coach');
}

export function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

export async function askCoach(text: string) {
  typeQuestion(text);
  await pressControl('Send');
}

export async function switchDog(store, dogId: string) {
  act(() => setActiveDog(store, dogId));
  await advanceTimers();
}

export function setNextReply(coach, replyOverrides) {
  coach.requestReply.mockImplementationOnce(async request =>
    buildCoachResponse(request, replyOverrides),
  );
}

export function delayNextReply(coach, delayMs: number) {
  coach.requestReply.mockImplementationOnce(
    request =>
      new Promise(resolve =>
        setTimeout(() => resolve(buildCoachResponse(request)), delayMs),
      ),
  );
}
