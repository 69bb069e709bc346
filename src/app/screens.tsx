import type { ReactElement } from "react";

import { BackupScreen } from "@/features/Backup/screens/BackupScreen";
import { ImportSnippetsScreen } from "@/features/Backup/screens/ImportSnippetsScreen";
import { CalibrationScreen } from "@/features/Calibration/screens/CalibrationScreen";
import { ClipboardScreen } from "@/features/Clipboard/screens/ClipboardScreen";
import { FeedbackScreen } from "@/features/Feedback/screens/FeedbackScreen";
import type { MenuItem } from "@/features/Home/components/MenuSection";
import { HomeScreen } from "@/features/Home/screens/HomeScreen";
import {
  summarizeCalibration,
  summarizeClips,
  summarizeFeedback,
  summarizeLanguages,
  summarizeLayout,
  summarizeMacros,
  summarizePractice,
  summarizeRemaps,
  summarizeSetup,
  summarizeTyping,
} from "@/features/Home/services/summaries";
import { AddLanguageScreen } from "@/features/Languages/screens/AddLanguageScreen";
import { LanguagesScreen } from "@/features/Languages/screens/LanguagesScreen";
import { LayoutScreen } from "@/features/Layout/screens/LayoutScreen";
import { MacroEditorScreen } from "@/features/Macros/screens/MacroEditorScreen";
import { MacrosScreen } from "@/features/Macros/screens/MacrosScreen";
import { ExerciseScreen } from "@/features/Practice/screens/ExerciseScreen";
import { PracticeScreen } from "@/features/Practice/screens/PracticeScreen";
import { ReferenceScreen } from "@/features/Practice/screens/ReferenceScreen";
import { PrivacyScreen } from "@/features/Privacy/screens/PrivacyScreen";
import { RemapEditorScreen } from "@/features/Remaps/screens/RemapEditorScreen";
import { RemapsScreen } from "@/features/Remaps/screens/RemapsScreen";
import { SetupScreen } from "@/features/Setup/screens/SetupScreen";
import { TypingScreen } from "@/features/Typing/screens/TypingScreen";

interface ScreenConfig {
  /** Its `StaticScreenProps` declare the route's parameters. */
  screen: (props: never) => ReactElement;
  options: { title: string };
  /** Lists the screen on Home. */
  menu?: Pick<MenuItem, "section" | "icon" | "getSummary">;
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
  Languages: {
    screen: LanguagesScreen,
    options: { title: "Languages" },
    menu: {
      section: "Keyboard",
      icon: "translate",
      getSummary: summarizeLanguages,
    },
  },
  AddLanguage: {
    screen: AddLanguageScreen,
    options: { title: "Add Language" },
  },
  Layout: {
    screen: LayoutScreen,
    options: { title: "Layout & Size" },
    menu: {
      section: "Keyboard",
      icon: "keyboard-outline",
      getSummary: summarizeLayout,
    },
  },
  Typing: {
    screen: TypingScreen,
    options: { title: "Typing" },
    menu: {
      section: "Keyboard",
      icon: "form-textbox",
      getSummary: summarizeTyping,
    },
  },
  Feedback: {
    screen: FeedbackScreen,
    options: { title: "Feedback" },
    menu: {
      section: "Keyboard",
      icon: "vibrate",
      getSummary: summarizeFeedback,
    },
  },
  Remaps: {
    screen: RemapsScreen,
    options: { title: "Key Remaps" },
    menu: {
      section: "Make it yours",
      icon: "swap-horizontal",
      getSummary: summarizeRemaps,
    },
  },
  RemapEditor: {
    screen: RemapEditorScreen,
    options: { title: "Remap Editor" },
  },
  Macros: {
    screen: MacrosScreen,
    options: { title: "Macros" },
    menu: {
      section: "Make it yours",
      icon: "lightning-bolt-outline",
      getSummary: summarizeMacros,
    },
  },
  MacroEditor: {
    screen: MacroEditorScreen,
    options: { title: "Macro Editor" },
  },
  ImportSnippets: {
    screen: ImportSnippetsScreen,
    options: { title: "Import Snippets" },
  },
  Clipboard: {
    screen: ClipboardScreen,
    options: { title: "Clipboard History" },
    menu: {
      section: "Make it yours",
      icon: "clipboard-text-clock-outline",
      getSummary: summarizeClips,
    },
  },
  Calibration: {
    screen: CalibrationScreen,
    options: { title: "Calibration" },
    menu: {
      section: "Make it yours",
      icon: "crosshairs-gps",
      getSummary: summarizeCalibration,
    },
  },
  Practice: {
    screen: PracticeScreen,
    options: { title: "Practice" },
    menu: {
      section: "Help and data",
      icon: "school-outline",
      getSummary: summarizePractice,
    },
  },
  Exercise: {
    screen: ExerciseScreen,
    options: { title: "Exercise" },
  },
  Reference: {
    screen: ReferenceScreen,
    options: { title: "Keys & Gestures" },
  },
  Backup: {
    screen: BackupScreen,
    options: { title: "Backup" },
    menu: {
      section: "Help and data",
      icon: "archive-arrow-up-outline",
      getSummary: () => ({ text: "Export or import" }),
    },
  },
  Setup: {
    screen: SetupScreen,
    options: { title: "Setup Guide" },
    menu: {
      section: "Help and data",
      icon: "help-circle-outline",
      getSummary: summarizeSetup,
    },
  },
  Privacy: {
    screen: PrivacyScreen,
    options: { title: "Privacy" },
    menu: {
      section: "Help and data",
      icon: "shield-lock-outline",
      getSummary: () => ({ text: "Nothing is collected" }),
    },
  },
} satisfies Record<string, ScreenConfig>;

const MENU_ITEMS: MenuItem[] = Object.entries<ScreenConfig>(SCREENS).flatMap(
  ([name, { options, menu }]) =>
    menu ? { ...options, ...menu, name: name as keyof typeof SCREENS } : [],
);
