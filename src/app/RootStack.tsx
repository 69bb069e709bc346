import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";

import { ROUTE_TITLES, type RouteParams } from "@/common/routes";
import { useServices } from "@/context/ServicesContext";
import { useSettingsState } from "@/context/SettingsContext";
import { BackupScreen } from "@/features/Backup/screens/BackupScreen";
import { CalibrationScreen } from "@/features/Calibration/screens/CalibrationScreen";
import { ClipboardScreen } from "@/features/Clipboard/screens/ClipboardScreen";
import { FeedbackScreen } from "@/features/Feedback/screens/FeedbackScreen";
import { HomeScreen } from "@/features/Home/screens/HomeScreen";
import { LayoutScreen } from "@/features/Layout/screens/LayoutScreen";
import { MacroEditorScreen } from "@/features/Macros/screens/MacroEditorScreen";
import { MacrosScreen } from "@/features/Macros/screens/MacrosScreen";
import { RemapEditorScreen } from "@/features/Remaps/screens/RemapEditorScreen";
import { RemapsScreen } from "@/features/Remaps/screens/RemapsScreen";
import { SetupScreen } from "@/features/Setup/screens/SetupScreen";
import { isFirstLaunch } from "@/features/Setup/services/setupRecord";

import { DeferredScreen } from "./DeferredScreen";

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // A back swipe from anywhere would take over slider drags and key swipes.
  fullScreenGestureEnabled: false,
  headerBackButtonDisplayMode: "minimal",
  // The menu can pop several screens, which `usePreventRemove` cannot stop.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: "System", fontSize: 22, fontWeight: "700" },
};

export const RootStack = (): ReactElement => {
  const { store } = useServices();
  const reloadSettings = useSettingsState((state) => state.reloadSettings);
  const [startsWithSetup] = useState(() => isFirstLaunch(store));

  return (
    <Stack.Navigator
      initialRouteName={startsWithSetup ? "Setup" : "Home"}
      // The keyboard may have changed a setting from a field of any screen.
      screenListeners={{ focus: reloadSettings }}
      screenLayout={({ children }) => (
        <DeferredScreen>{children}</DeferredScreen>
      )}
      screenOptions={({ route }) => ({
        ...SCREEN_OPTIONS,
        title: ROUTE_TITLES[route.name],
      })}
    >
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Layout" component={LayoutScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Remaps" component={RemapsScreen} />
      <Stack.Screen name="RemapEditor" component={RemapEditorScreen} />
      <Stack.Screen name="Macros" component={MacrosScreen} />
      <Stack.Screen name="MacroEditor" component={MacroEditorScreen} />
      <Stack.Screen name="Clipboard" component={ClipboardScreen} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
};
