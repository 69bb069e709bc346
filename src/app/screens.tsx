import type { ReactElement } from "react";

import { BackupScreen } from "@/features/Backup/screens/BackupScreen";
import { CalibrationScreen } from "@/features/Calibration/screens/CalibrationScreen";
import { ClipboardScreen } from "@/features/Clipboard/screens/ClipboardScreen";
import { FeedbackScreen } from "@/features/Feedback/screens/FeedbackScreen";
import type { MenuItem } from "@/features/Home/components/MenuRow";
import { HomeScreen } from "@/features/Home/screens/HomeScreen";
import {
  summarizeCalibration,
  summarizeClips,
  summarizeFeedback,
  summarizeLayout,
  summarizeMacros,
  summarizeRemaps,
  summarizeSetup,
} from "@/features/Home/services/summaries";
import { LayoutScreen } from "@/features/Layout/screens/LayoutScreen";
import { MacroEditorScreen } from "@/features/Macros/screens/MacroEditorScreen";
import { MacrosScreen } from "@/features/Macros/screens/MacrosScreen";
import { PrivacyScreen } from "@/features/Privacy/screens/PrivacyScreen";
import { RemapEditorScreen } from "@/features/Remaps/screens/RemapEditorScreen";
import { RemapsScreen } from "@/features/Remaps/screens/RemapsScreen";
import { SetupScreen } from "@/features/Setup/screens/SetupScreen";

interface ScreenConfig {
  /** Its `StaticScreenProps` declare the route's parameters. */
  screen: (props: never) => ReactElement;
  options: { title: string };
  /** Lists the screen on Home. */
  menu?: Pick<MenuItem, "icon" | "getSummary">;
}

const HomeScreenWithMenu = (): ReactElement => (
  <HomeScreen menuItems={MENU_ITEMS} />
);

/** The navigator, the route types and Home's menu all follow from this table. */
export const SCREENS = {
  Home: {
    screen: HomeScreenWithMenu,
    options: { title: "Precision Keyboard" },
  },
  Layout: {
    screen: LayoutScreen,
    options: { title: "Layout & Size" },
    menu: { icon: "keyboard-outline", getSummary: summarizeLayout },
  },
  Feedback: {
    screen: FeedbackScreen,
    options: { title: "Feedback" },
    menu: { icon: "vibrate", getSummary: summarizeFeedback },
  },
  Remaps: {
    screen: RemapsScreen,
    options: { title: "Key Remaps" },
    menu: { icon: "swap-horizontal", getSummary: summarizeRemaps },
  },
  RemapEditor: {
    screen: RemapEditorScreen,
    options: { title: "Remap Editor" },
  },
  Macros: {
    screen: MacrosScreen,
    options: { title: "Macros" },
    menu: { icon: "lightning-bolt-outline", getSummary: summarizeMacros },
  },
  MacroEditor: {
    screen: MacroEditorScreen,
    options: { title: "Macro Editor" },
  },
  Clipboard: {
    screen: ClipboardScreen,
    options: { title: "Clipboard History" },
    menu: { icon: "clipboard-text-clock-outline", getSummary: summarizeClips },
  },
  Calibration: {
    screen: CalibrationScreen,
    options: { title: "Calibration" },
    menu: { icon: "crosshairs-gps", getSummary: summarizeCalibration },
  },
  Backup: {
    screen: BackupScreen,
    options: { title: "Backup" },
    menu: {
      icon: "archive-arrow-up-outline",
      getSummary: () => ({ text: "Export or import" }),
    },
  },
  Setup: {
    screen: SetupScreen,
    options: { title: "Setup Guide" },
    menu: { icon: "help-circle-outline", getSummary: summarizeSetup },
  },
  Privacy: {
    screen: PrivacyScreen,
    options: { title: "Privacy" },
    menu: {
      icon: "shield-lock-outline",
      getSummary: () => ({ text: "Nothing is collected" }),
    },
  },
} satisfies Record<string, ScreenConfig>;

const MENU_ITEMS: MenuItem[] = Object.entries<ScreenConfig>(SCREENS).flatMap(
  ([name, { options, menu }]) =>
    menu ? { ...options, ...menu, name: name as keyof typeof SCREENS } : [],
);
