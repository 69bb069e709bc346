import type { PhonePlatform } from "@/services/keyboardSystem";

interface Instructions {
  enableKeyboard: string;
  allowFullAccess: string;
  switchKeyboard: string;
}

export const INSTRUCTIONS: Record<PhonePlatform, Instructions> = {
  ios: {
    enableKeyboard:
      "In Settings, open Keyboards and turn on Precision Keyboard.",
    allowFullAccess:
      "On the same page, turn on Allow Full Access. Typing works without it, but your settings, macros, remaps, calibration, clipboard and haptics work only while it is on. iOS shows its standard warning, but this keyboard never goes online.",
    switchKeyboard:
      "In any text field, hold the globe key and pick Precision Keyboard.",
  },
  android: {
    enableKeyboard:
      "In Settings, turn on Precision Keyboard. Keep your current keyboard on too: you need it to unlock the phone after a restart.",
    allowFullAccess:
      "Turns on copy, paste, clipboard history and haptics. Everything else works without it.",
    switchKeyboard:
      "In any text field, tap the keyboard or globe icon in the navigation bar and pick Precision Keyboard.",
  },
};
