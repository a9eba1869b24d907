export const MIN_TARGET_SEC = 10;
export const MAX_TARGET_SEC = 4 * 60 * 60;
/** Upper bound of a recorded duration, which overtime can take past the target. */
export const MAX_RECORDED_SEC = 24 * 60 * 60;

export const MIN_PREDEPARTURE_LEVEL = 1;
export const MAX_PREDEPARTURE_LEVEL = 6;

// Lengths count UTF-16 code units, as `size()` does in firestore.rules.
export const MAX_ID_LENGTH = 128;
export const MAX_DOG_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;
