import { DEV_SERVER_URL } from './addresses';

export interface LoginSummary {
  id: string;
  title: string;
  description: string;
}

export interface StackInfo {
  /** Changes whenever the emulators restart, and so lose their data. */
  instanceId: string;
  logins: LoginSummary[];
}

export interface AccountRequest {
  loginId: string;
  /** Distinguishes several accounts that are seeded from one login. */
  accountSuffix: string;
  currentDate: string;
  /** Replaces the name of the login's first dog. */
  dogName?: string;
}

export interface SeededAccount {
  uid: string;
  /** An unsigned Apple identity token, which only the Auth emulator accepts. */
  idToken: string;
}

async function requestJson<Response>(
  path: string,
  options?: RequestInit,
): Promise<Response> {
  const response = await fetch(DEV_SERVER_URL + path, options);
  if (!response.ok) {
    throw new Error(
      `${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()) as Response;
}

export function fetchStackInfo(): Promise<StackInfo> {
  return requestJson('/api/stack');
}

/** Seeds the account unless it exists. */
export function requestAccount(
  request: AccountRequest,
): Promise<SeededAccount> {
  return requestJson('/api/accounts', {
    method: 'POST',
    body: JSON.stringify(request),
  });
}
