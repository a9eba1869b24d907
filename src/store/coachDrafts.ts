import { idSchema } from '@doorstep/core';
import { object, string } from 'yup';
import type { AccountStore } from './accountStore';
import type { Table } from './table';

interface CoachDraft {
  /** The dog's id. */
  id: string;
  text: string;
}

const draftSchema = object({
  id: idSchema.required(),
  text: string().defined(),
});

export function getCoachDrafts(store: AccountStore): Table<CoachDraft> {
  return store.getLocalTable<CoachDraft>({
    name: 'coachDrafts',
    schema: draftSchema,
  });
}

export function saveCoachDraft(
  store: AccountStore,
  dogId: string,
  text: string,
): void {
  getCoachDrafts(store).putRows([{ id: dogId, text }]);
}
