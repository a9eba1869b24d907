import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { ClipStorage } from './clips/clipStorage';
import type { LanguageModel } from './coach/languageModel';

/** What an entry point passes to `createFunctions`. A feature without its adapter reports itself unavailable. */
export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  getNow(): number;
  clipStorage?: ClipStorage;
  /** Without it, the built-in coach writes every reply. */
  languageModel?: LanguageModel;
  receiptVerifier?: ReceiptVerifier;
}
