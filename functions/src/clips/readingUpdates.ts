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

/** The reading is only a suggestion: no field of the owner's log is updated. */
export function getResultUpdates(
  clip: Clip,
  session: Session,
  reading: ClipReading,
): RecordUpdates {
  if (clip.deletedAt !== undefined) {
    return {};
  }
  const { outcome, signs, confidence, durationSec } = reading;
  const aiSuggestion = outcome
    ? { outcome, signs, confidence }
    : FieldValue.delete();
  return {
    clip: { reading, durationSec, readingFailedAt: FieldValue.delete() },
    session: session.clipId === clip.id ? { aiSuggestion } : undefined,
  };
}
