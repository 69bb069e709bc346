/**
 * The on-device key-value store that the app and the keyboard share. Every
 * method may throw; `@/records/record` turns failures into results.
 */
export interface SharedStore {
  /** Returns null when `key` is absent. */
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}
