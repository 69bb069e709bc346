/**
 * The on-device key-value store that the app and the keyboard share. Every
 * method may throw; `@/records/record` turns failures into results.
 */
export interface SharedStore {
  /** Returns null when `key` is absent. */
  get(key: string): string | null;
  /** Throws an error whose `code` is `STORE_FULL_CODE` if `value` doesn't fit. */
  set(key: string, value: string): void;
  /** Takes a list, because Android rewrites a whole file on each call. */
  remove(keys: string[]): void;
  keys(): string[];
}

export const STORE_FULL_CODE = "ERR_STORE_FULL";

export const isStoreFullError = (error: unknown): boolean =>
  typeof error === "object" &&
  error !== null &&
  "code" in error &&
  error.code === STORE_FULL_CODE;
