export type ApiErrorCode =
  /** Offline, timed out or failed: the SDK reports an unreachable and a crashed function alike. */
  | 'connection'
  | 'unauthenticated'
  | 'rateLimited'
  | 'subscriptionRequired'
  | 'permissionDenied'
  | 'invalidRequest'
  | 'notFound'
  | 'alreadyExists'
  /** The deployment has no adapter for the feature. */
  | 'unavailable';

const CODES_BY_FIREBASE_CODE: Record<string, ApiErrorCode> = {
  'functions/unauthenticated': 'unauthenticated',
  'functions/resource-exhausted': 'rateLimited',
  'functions/failed-precondition': 'subscriptionRequired',
  'functions/permission-denied': 'permissionDenied',
  'functions/invalid-argument': 'invalidRequest',
  'functions/not-found': 'notFound',
  'functions/already-exists': 'alreadyExists',
  'functions/unimplemented': 'unavailable',
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidRequest',
  unauthenticated: 'unauthenticated',
};

const OWNER_MESSAGES: Record<ApiErrorCode, string> = {
  connection: 'Needs connection',
  unauthenticated: 'Please sign in again to continue.',
  rateLimited: 'That was a lot at once. Please try again in a few minutes.',
  subscriptionRequired: 'This needs a subscription.',
  permissionDenied: 'This account can’t do that.',
  invalidRequest: 'That couldn’t be accepted. Please check it and try again.',
  notFound: 'That isn’t in your account yet. Please try again in a moment.',
  alreadyExists: 'That already belongs to another account.',
  unavailable: 'This isn’t available yet.',
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { code = '', message = String(error) } = Object(error) as {
    code?: string;
    message?: string;
  };
  return new ApiError(CODES_BY_FIREBASE_CODE[code] ?? 'connection', message);
}

/** Returns a short message for the owner. */
export function describeApiError(error: unknown): string {
  return OWNER_MESSAGES[toApiError(error).code];
}
