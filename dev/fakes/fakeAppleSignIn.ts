import { toLocalDate } from '@doorstep/core';
import { createStore } from 'zustand/vanilla';
import type {
  AppleSignIn,
  AppleTokenRevoker,
} from '../../src/services/appleSignIn';
import type { Clock, KeyValueStore } from '../../src/services/device';
import type { ControlRegistry } from '../controls/controlRegistry';
import { requestAccount } from '../devServerClient';

/** `LoginChooser` is visible while `selectLogin` is set. */
export const loginPrompt = createStore<{
  selectLogin?(loginId: string | null): void;
}>(() => ({}));

async function promptForLogin(): Promise<string | null> {
  const loginId = await new Promise<string | null>(selectLogin =>
    loginPrompt.setState({ selectLogin }),
  );
  loginPrompt.setState({ selectLogin: undefined });
  return loginId;
}

/** Returns a function that throws while the control is set to `fail`. */
function addFailureControl(
  registry: ControlRegistry,
  id: string,
  label: string,
): () => void {
  const behavior = registry.addChoice({
    id,
    group: 'Apple',
    label,
    options: ['succeed', 'fail'],
  });
  return () => {
    if (behavior.getValue() === 'fail') {
      throw new Error(`the ${id} control is set to fail`);
    }
  };
}

export function createFakeAppleSignIn(
  keyValueStore: KeyValueStore,
  clock: Clock,
  registry: ControlRegistry,
): AppleSignIn {
  const throwIfFailing = addFailureControl(registry, 'appleSignIn', 'Sign-in');
  return {
    async requestCredential() {
      throwIfFailing();
      const loginId = await promptForLogin();
      if (loginId === null) {
        return null;
      }
      const { idToken } = await requestAccount({
        loginId,
        accountSuffix:
          keyValueStore.getString('dev/accountSuffix') ?? 'default',
        dogName: keyValueStore.getString('dev/dogName'),
        currentDate: toLocalDate(clock.getNow()),
      });
      return { idToken, authorizationCode: `code-${loginId}` };
    },
  };
}

/** The Auth emulator has no token revocation endpoint. */
export function createFakeAppleTokenRevoker(
  registry: ControlRegistry,
): AppleTokenRevoker {
  const throwIfFailing = addFailureControl(
    registry,
    'appleRevocation',
    'Token revocation',
  );
  return { revokeToken: async () => throwIfFailing() };
}
