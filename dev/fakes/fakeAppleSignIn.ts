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

export function createFakeAppleSignIn(
  keyValueStore: KeyValueStore,
  clock: Clock,
  registry: ControlRegistry,
): AppleSignIn {
  const behavior = registry.addChoice({
    id: 'appleSignIn',
    group: 'Apple',
    label: 'Sign-in',
    options: ['succeed', 'fail'],
  });
  return {
    async requestCredential() {
      if (behavior.getValue() === 'fail') {
        throw new Error('the appleSignIn control is set to fail');
      }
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
  const behavior = registry.addChoice({
    id: 'appleRevocation',
    group: 'Apple',
    label: 'Token revocation',
    options: ['succeed', 'fail'],
  });
  return {
    async revokeToken() {
      if (behavior.getValue() === 'fail') {
        throw new Error('the appleRevocation control is set to fail');
      }
    },
  };
}
