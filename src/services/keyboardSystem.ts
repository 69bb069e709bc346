export type PhonePlatform = "ios" | "android";

export interface KeyboardStatus {
  isEnabled: boolean;
  hasFullAccess: boolean;
}

/** The operating system's keyboard settings. */
export interface KeyboardSystem {
  readonly platform: PhonePlatform;
  getStatus(): KeyboardStatus;
  /**
   * Calls `listener` whenever the status or the store may have changed outside
   * the app, such as on return to the foreground. Returns the unsubscriber.
   */
  addChangeListener(listener: () => void): () => void;
  openSettings(): void;
  /** Android only. */
  showKeyboardPicker(): void;
  /** Android only, where Full Access is the app's own switch. May throw. */
  setFullAccess(hasFullAccess: boolean): void;
}
