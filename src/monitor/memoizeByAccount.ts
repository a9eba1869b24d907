import type { AccountStore } from '../store/accountStore';

/** Returns a getter of one in-memory value per account, which is released with the store. */
export function memoizeByAccount<T>(
  createValue: () => T,
): (store: AccountStore) => T {
  const values = new WeakMap<AccountStore, T>();
  return store => {
    const value = values.get(store) ?? createValue();
    values.set(store, value);
    return value;
  };
}
