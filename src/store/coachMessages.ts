import {
  coachMessageSchema,
  parseCoachMessage,
  type CoachMessage,
} from '@doorstep/core';
import type { AccountStore } from './accountStore';
import { getCoachOutbox } from './coachOutbox';
import type { Row, Table } from './table';

/** Even, because each question is stored together with its reply. */
export const MESSAGE_PAGE_SIZE = 40;

/** One table per dog, so that opening a conversation loads no other. */
export function getCoachMessages(
  store: AccountStore,
  dogId: string,
): Table<CoachMessage> {
  return store.getLocalTable<CoachMessage>({
    name: `coachMessages/${dogId}`,
    schema: coachMessageSchema,
  });
}

/** Stores `messages`, and removes the questions that they answer from the outbox. */
export function saveCoachMessages(
  store: AccountStore,
  dogId: string,
  messages: readonly CoachMessage[],
): void {
  const outbox = getCoachOutbox(store);
  getCoachMessages(store, dogId).putRows(messages);
  for (const message of messages) {
    if (message.role === 'coach') {
      outbox.removeRow(message.questionId);
    }
  }
}

function parseValidMessages(documents: readonly Row[]): CoachMessage[] {
  return documents.flatMap(document => {
    try {
      return parseCoachMessage(document);
    } catch {
      return [];
    }
  });
}

/** Skips the documents that are invalid, and those already stored, since messages are immutable. */
export function saveMessagePage(
  store: AccountStore,
  dogId: string,
  documents: readonly Row[],
): void {
  const table = getCoachMessages(store, dogId);
  const newDocuments = documents.filter(({ id }) => !table.getRow(id));
  saveCoachMessages(store, dogId, parseValidMessages(newDocuments));
}

/** Keeps the latest page, which bounds the load time and leaves no gap before that page. */
export function evictEarlierMessages(store: AccountStore, dogId: string): void {
  const table = getCoachMessages(store, dogId);
  table
    .getAllRows()
    .sort((first, second) => second.createdAt - first.createdAt)
    .slice(MESSAGE_PAGE_SIZE)
    .forEach(({ id }) => table.removeRow(id));
}
