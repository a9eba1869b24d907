import type { DogProfile } from '@doorstep/core';
import { getChangedFields } from '../../store/syncedRow';

/** Returns only the edited fields, so that saving keeps another device's edits to the rest. */
export function getProfileChanges(
  initialProfile: DogProfile,
  editedProfile: DogProfile,
): Partial<DogProfile> {
  const changedFields = getChangedFields(initialProfile, editedProfile);
  return Object.fromEntries(
    Object.entries(editedProfile).filter(([field]) =>
      changedFields.includes(field),
    ),
  );
}
