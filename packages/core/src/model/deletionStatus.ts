/** `started`: the tombstone exists, and some of the account's data may remain. */
export type DeletionStatus = 'none' | 'started' | 'completed';
