import type { Appearance } from "@/schema/drawing";

/** Colours as #rrggbb, shared by the app and all three keyboards. */
export interface Palette {
  primary: string;
  onPrimary: string;
  /** The shade of `primary` that reaches 4.5:1 contrast as text. */
  primaryText: string;
  primaryTint: string;
  onPrimaryTint: string;
  background: string;
  card: string;
  cardBorder: string;
  text: string;
  secondaryText: string;
  divider: string;
  error: string;
  errorText: string;
  warning: string;
  warningText: string;
  success: string;
  successText: string;
  keyboard: string;
  key: string;
  functionKey: string;
  pressedKey: string;
  keyShadow: string;
  keyHint: string;
  disabledKeyText: string;
}

export const PALETTES: Record<Appearance, Palette> = {
  light: {
    primary: "#7c3aed",
    onPrimary: "#ffffff",
    primaryText: "#7c3aed",
    primaryTint: "#ddd6fe",
    onPrimaryTint: "#6d28d9",
    background: "#f8fafc",
    card: "#f5f3ff",
    cardBorder: "#ddd6fe",
    text: "#0f172a",
    secondaryText: "#475569",
    divider: "#e2e8f0",
    error: "#ef4444",
    errorText: "#b91c1c",
    warning: "#f59e0b",
    warningText: "#92400e",
    success: "#22c55e",
    successText: "#166534",
    keyboard: "#e2e8f0",
    key: "#ffffff",
    functionKey: "#cbd5e1",
    pressedKey: "#c4b5fd",
    keyShadow: "#b3bfd0",
    keyHint: "#475569",
    disabledKeyText: "#94a3b8",
  },
  dark: {
    primary: "#a855f7",
    onPrimary: "#0f172a",
    primaryText: "#c084fc",
    primaryTint: "#3b2369",
    onPrimaryTint: "#d8b4fe",
    background: "#0f172a",
    card: "#111827",
    cardBorder: "#1e293b",
    text: "#e2e8f0",
    secondaryText: "#94a3b8",
    divider: "#1f2937",
    error: "#f87171",
    errorText: "#f87171",
    warning: "#fbbf24",
    warningText: "#fbbf24",
    success: "#34d399",
    successText: "#34d399",
    keyboard: "#0b1120",
    key: "#334155",
    functionKey: "#1e293b",
    pressedKey: "#5b3a9e",
    keyShadow: "#020617",
    keyHint: "#cbd5e1",
    disabledKeyText: "#526077",
  },
};
