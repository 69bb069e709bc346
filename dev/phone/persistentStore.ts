import { MemoryStore } from "@test/standIns/memoryStore";

import { STORE_FULL_CODE } from "@/services/sharedStore";

/** Other projects on the same localhost port share this origin's storage. */
export const STORAGE_PREFIX = "precision-keyboard:";

const listStorageEntries = (prefix: string): [string, string][] =>
  Object.entries<string>(localStorage).filter(([key]) =>
    key.startsWith(prefix),
  );

/**
 * A store that is loaded from, and mirrored to, localStorage. A write past the
 * quota throws and changes nothing, as on a phone with a full disk.
 */
export class PersistentStore extends MemoryStore {
  private readonly prefix: string;

  constructor(name: string) {
    super();
    this.prefix = `${STORAGE_PREFIX}${name}:`;
    for (const [key, value] of listStorageEntries(this.prefix)) {
      this.entries.set(key.slice(this.prefix.length), value);
    }
  }

  override set(key: string, value: string): void {
    try {
      localStorage.setItem(this.prefix + key, value);
    } catch (cause) {
      const error = new Error("localStorage is full", { cause });
      throw Object.assign(error, { code: STORE_FULL_CODE });
    }
    super.set(key, value);
  }

  override remove(keys: string[]): void {
    for (const key of keys) localStorage.removeItem(this.prefix + key);
    super.remove(keys);
  }
}

export const clearStorage = (): void => {
  for (const [key] of listStorageEntries(STORAGE_PREFIX)) {
    localStorage.removeItem(key);
  }
};
