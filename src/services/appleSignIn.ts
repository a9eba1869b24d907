export interface AppleCredential {
  idToken: string;
  /** The nonce before hashing. */
  rawNonce?: string;
  /** Single-use code that revokes the Apple token on account deletion. */
  authorizationCode?: string;
}

export interface AppleSignIn {
  /** Resolves to `null` when the owner cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface AppleTokenRevoker {
  revokeToken(request: {
    authorizationCode: string;
    firebaseIdToken: string;
  }): Promise<void>;
}
