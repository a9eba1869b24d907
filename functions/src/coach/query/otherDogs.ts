import { findNameIndex } from '@doorstep/core';
import type { CoachContext } from '../context';
import { matchesWords, normalizeText } from './text';
import type { Query } from './types';

const SHARED_ABSENCE_PATTERN =
  /together|separate|apart\b|same (room|time)|in the room|company|each other|both|(with|if|when) \w+ (is )?(there|around|home)/;

const SHARED_ABSENCE_QUERY: Query = {
  topic: 'second-dog',
  text: 'should the dogs be left together?',
};

/** Returns the names of the owner's other dogs that occur in `message`. */
export function listOtherDogNames(
  { otherHistories }: CoachContext,
  message: string,
): string[] {
  return otherHistories
    .filter(({ dog }) => findNameIndex(message, dog) >= 0)
    .map(({ dog }) => dog.name);
}

/** Reads a message that names another of the owner's dogs as company for this one. */
export function resolveSharedAbsence(
  context: CoachContext,
  message: string,
): Query | undefined {
  return listOtherDogNames(context, message).length > 0 &&
    matchesWords(SHARED_ABSENCE_PATTERN, normalizeText(message))
    ? SHARED_ABSENCE_QUERY
    : undefined;
}
