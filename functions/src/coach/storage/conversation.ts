import { createHash } from 'node:crypto';
import {
  getCollectionPath,
  getTombstonePath,
  type CoachQuestion,
  type CoachRequest,
} from '@doorstep/core';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { ReplyContent, StoredMessage, StoredReply } from '../types';

const RECENT_MESSAGE_COUNT = 20;

interface Turn {
  question: CoachQuestion;
  reply: StoredReply;
}

function getMessageCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference {
  return firestore.collection(getCollectionPath(uid, 'coachMessages'));
}

/** A hash keeps the id within `MAX_ID_LENGTH` for every `requestId`. */
function getReplyId(requestId: string): string {
  return `reply-${createHash('sha256').update(requestId).digest('base64url')}`;
}

export function buildTurn(
  {
    requestId,
    dogId,
    message,
  }: Pick<CoachRequest, 'requestId' | 'dogId' | 'message'>,
  content: ReplyContent,
  createdAt: number,
): Turn {
  return {
    question: { id: requestId, dogId, role: 'user', text: message, createdAt },
    reply: {
      ...content,
      id: getReplyId(requestId),
      dogId,
      role: 'coach',
      questionId: requestId,
      createdAt: createdAt + 1,
    },
  };
}

function toTurn([question, reply]: DocumentSnapshot[]): Turn | undefined {
  return question?.exists && reply?.exists
    ? {
        question: question.data() as CoachQuestion,
        reply: reply.data() as StoredReply,
      }
    : undefined;
}

/** Returns the dog's latest messages, oldest first. */
export async function readRecentMessages(
  firestore: Firestore,
  uid: string,
  dogId: string,
): Promise<StoredMessage[]> {
  const { docs } = await getMessageCollection(firestore, uid)
    .where('dogId', '==', dogId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_MESSAGE_COUNT)
    .get();
  return docs.map(snapshot => snapshot.data() as StoredMessage).reverse();
}

/** Stores `turn`, or returns the turn that another attempt stored under the same ids. */
export function saveTurn(
  firestore: Firestore,
  uid: string,
  turn: Turn,
): Promise<Turn> {
  const messages = getMessageCollection(firestore, uid);
  const questionReference = messages.doc(turn.question.id);
  const replyReference = messages.doc(turn.reply.id);
  return firestore.runTransaction(async transaction => {
    const [tombstone, ...snapshots] = await transaction.getAll(
      firestore.doc(getTombstonePath(uid)),
      questionReference,
      replyReference,
    );
    if (tombstone?.exists) {
      throw new HttpsError('unauthenticated', `user ${uid} is deleted`);
    }
    const storedTurn = toTurn(snapshots);
    if (!storedTurn) {
      transaction.create(questionReference, turn.question);
      transaction.create(replyReference, turn.reply);
    }
    return storedTurn ?? turn;
  });
}
