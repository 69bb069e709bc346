import { MemoryStore } from "@test/standIns/memoryStore";

/** Other projects on the same localhost port share this origin's storage. */
export const STORAGE_PREFIX = "precision-keyboard:";

const listStorageEntries = (prefix: string): [string, string][] =>
  Object.entries<string>(localStorage).filter(([key]) =>
    key.startsWith(prefix),
  );

/** Creates a store that is loaded from, and mirrored to, localStorage. */
export const createPersistentStore = (name: string): MemoryStore => {
  const prefix = `${STORAGE_PREFIX}${name}:`;
  const store = new MemoryStore();
  for (const [key, value] of listStorageEntries(prefix)) {
    store.set(key.slice(prefix.length), value);
  }
  store.onWrite = (key, value) => {
    if (value === null) localStorage.removeItem(prefix + key);
    else localStorage.setItem(prefix + key, value);
  };
  return store;
};

export const clearStorage = (): void => {
  for (const [key] of listStorageEntries(STORAGE_PREFIX)) {
    localStorage.removeItem(key);
  }
};
