import type { Clip, ClipReading, Session } from '@doorstep/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { RecordUpdates } from './clipRecords';

/** Also attaches a recording whose link was lost, unless the session has another clip. */
export function getStartUpdates(clip: Clip, session: Session): RecordUpdates {
  const hasFailed = clip.readingFailedAt !== undefined;
  const isAttachable =
    session.clipId === undefined && clip.deletedAt === undefined;
  return {
    clip: hasFailed ? { readingFailedAt: FieldValue.delete() } : undefined,
    session: isAttachable ? { clipId: clip.id } : undefined,
  };
}

/** Makes `aiSuggestion` match the reading of `clip`, if that is the session's clip. */
export function getSuggestionUpdates(
  { id, reading }: Clip,
  session: Session,
): RecordUpdates {
  const aiSuggestion = reading?.outcome
    ? {
        outcome: reading.outcome,
        signs: reading.signs,
        confidence: reading.confidence,
      }
    : FieldValue.delete();
  return session.clipId === id ? { session: { aiSuggestion } } : {};
}

/** The reading is only a suggestion: no field of the owner's log is updated. */
export function getResultUpdates(
  clip: Clip,
  session: Session,
  reading: ClipReading,
): RecordUpdates {
  if (clip.deletedAt !== undefined) {
    return {};
  }
  const { durationSec } = reading;
  return {
    clip: { reading, durationSec, readingFailedAt: FieldValue.delete() },
    ...getSuggestionUpdates({ ...clip, reading }, session),
  };
}
