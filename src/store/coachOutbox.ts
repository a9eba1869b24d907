import {
  coachQuestionSchema,
  idSchema,
  localDateSchema,
  type CoachQuestion,
  type LocalDate,
} from '@doorstep/core';
import { string } from 'yup';
import type { ApiErrorCode } from '../api/ApiError';
import type { AccountStore } from './accountStore';
import { getCoachDrafts, saveCoachDraft } from './coachDrafts';
import type { Table } from './table';

/** A question that has no reply yet. Its `id` is the `requestId` of every attempt. */
export interface OutboxQuestion extends CoachQuestion {
  sessionId?: string;
  /** The date of the first attempt. `createdAt` is the time of the latest. */
  askedOn?: LocalDate;
  /** Absent while the question is pending. */
  errorCode?: ApiErrorCode;
}

const outboxQuestionSchema = coachQuestionSchema.shape({
  sessionId: idSchema,
  askedOn: localDateSchema,
  errorCode: string<ApiErrorCode>(),
});

export function getCoachOutbox(store: AccountStore): Table<OutboxQuestion> {
  return store.getLocalTable<OutboxQuestion>({
    name: 'coachOutbox',
    schema: outboxQuestionSchema,
  });
}

/** Does nothing when a refresh has delivered the reply in the meantime. */
export function markQuestionFailed(
  store: AccountStore,
  questionId: string,
  errorCode: ApiErrorCode,
): void {
  const outbox = getCoachOutbox(store);
  const question = outbox.getRow(questionId);
  if (question) {
    outbox.putRows([{ ...question, errorCode }]);
  }
}

/** Keeps any text that the draft already has. */
export function moveQuestionToDraft(
  store: AccountStore,
  { id, dogId, text }: OutboxQuestion,
): void {
  const draftText = getCoachDrafts(store).getRow(dogId)?.text;
  saveCoachDraft(store, dogId, draftText ? `${text}\n${draftText}` : text);
  getCoachOutbox(store).removeRow(id);
}
