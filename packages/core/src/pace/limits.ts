export const MAX_PUPPY_TARGET_SEC = 2 * 60 * 60;
