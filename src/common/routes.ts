import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Layout } from "@/records/settings";

export type RouteParams = {
  Setup: undefined;
  Home: undefined;
  Layout: undefined;
  Feedback: undefined;
  Remaps: undefined;
  RemapEditor: { layout: Layout; keyId: string };
  Macros: undefined;
  MacroEditor: { macroId?: string };
  Clipboard: undefined;
  Calibration: undefined;
  Backup: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export const ROUTE_TITLES: Record<RouteName, string> = {
  Setup: "Setup Guide",
  Home: "Precision Keyboard",
  Layout: "Layout & Size",
  Feedback: "Feedback",
  Remaps: "Key Remaps",
  RemapEditor: "Remap Editor",
  Macros: "Macros",
  MacroEditor: "Macro Editor",
  Clipboard: "Clipboard History",
  Calibration: "Calibration",
  Backup: "Backup",
};
