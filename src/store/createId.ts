import { customAlphabet } from 'nanoid';

// Alphanumeric, because Firestore reserves ids that match `__.*__`.
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  20,
);
