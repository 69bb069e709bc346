import type {
  KeyboardStatus,
  KeyboardSystem,
  PhonePlatform,
} from "@/services/keyboardSystem";

/** Stands in for the operating system's keyboard settings. */
export class MemoryKeyboardSystem implements KeyboardSystem {
  openSettingsCount = 0;
  showPickerCount = 0;
  /** Called by `openSettings` and `showKeyboardPicker`. */
  onOpenSystemScreen?: () => void;
  private readonly listeners = new Set<() => void>();

  constructor(
    public platform: PhonePlatform,
    private status: KeyboardStatus,
  ) {}

  getStatus(): KeyboardStatus {
    return this.status;
  }

  /** Changes the status as the user would in Settings, then returns to the app. */
  setStatus(changes: Partial<KeyboardStatus>): void {
    this.status = { ...this.status, ...changes };
    this.notifyListeners();
  }

  /** Simulates the app's return to the foreground. */
  notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openSettings(): void {
    this.openSettingsCount += 1;
    this.onOpenSystemScreen?.();
  }

  showKeyboardPicker(): void {
    this.showPickerCount += 1;
    this.onOpenSystemScreen?.();
  }

  setFullAccess(hasFullAccess: boolean): void {
    this.setStatus({ hasFullAccess });
  }
}
