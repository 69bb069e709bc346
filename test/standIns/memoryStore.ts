import { type SharedStore, STORE_FULL_CODE } from "@/services/sharedStore";

/** An in-memory SharedStore with injectable failures. */
export class MemoryStore implements SharedStore {
  readonly entries: Map<string, string>;
  /** The number of upcoming `get` and `keys` calls that throw. */
  readFailureCount = 0;
  /** The number of upcoming `set` and `remove` calls that throw. */
  writeFailureCount = 0;
  /** The most UTF-16 units that all values together may have. */
  capacityUnits = Infinity;
  /** Called after each successful write; `value` is null for a removal. */
  onWrite?: (key: string, value: string | null) => void;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  get(key: string): string | null {
    this.checkRead();
    return this.entries.get(key) ?? null;
  }

  keys(): string[] {
    this.checkRead();
    return [...this.entries.keys()];
  }

  set(key: string, value: string): void {
    this.checkWrite();
    this.checkCapacity(key, value);
    this.entries.set(key, value);
    this.onWrite?.(key, value);
  }

  remove(keys: string[]): void {
    this.checkWrite();
    for (const key of keys) {
      this.entries.delete(key);
      this.onWrite?.(key, null);
    }
  }

  private checkRead(): void {
    if (this.readFailureCount === 0) return;
    this.readFailureCount -= 1;
    throw new Error("Simulated read failure");
  }

  private checkCapacity(key: string, value: string): void {
    let unitCount = value.length;
    for (const [otherKey, otherValue] of this.entries) {
      if (otherKey !== key) unitCount += otherValue.length;
    }
    if (unitCount <= this.capacityUnits) return;
    throw Object.assign(new Error("Simulated full store"), {
      code: STORE_FULL_CODE,
    });
  }

  private checkWrite(): void {
    if (this.writeFailureCount === 0) return;
    this.writeFailureCount -= 1;
    throw new Error("Simulated write failure");
  }
}

export interface MemoryStores {
  /** The app group's store. */
  shared: MemoryStore;
  /** The keyboard's private store. */
  local: MemoryStore;
}

export const createMemoryStores = (): MemoryStores => ({
  shared: new MemoryStore(),
  local: new MemoryStore(),
});
