import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { ROUTE_TITLES, type RouteParams } from "@/common/routes";
import { BackupScreen } from "@/features/Backup/screens/BackupScreen";
import { ClipboardScreen } from "@/features/Clipboard/screens/ClipboardScreen";
import { HomeScreen } from "@/features/Home/screens/HomeScreen";
import { MacroEditorScreen } from "@/features/Macros/screens/MacroEditorScreen";
import { MacrosScreen } from "@/features/Macros/screens/MacrosScreen";

const Stack = createNativeStackNavigator<RouteParams>();

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 22, fontWeight: "700" },
};

export const RootStack = (): ReactElement => (
  <Stack.Navigator
    screenOptions={({ route }) => ({
      ...HEADER_OPTIONS,
      title: ROUTE_TITLES[route.name],
    })}
  >
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="Macros" component={MacrosScreen} />
    <Stack.Screen name="MacroEditor" component={MacroEditorScreen} />
    <Stack.Screen name="Clipboard" component={ClipboardScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </Stack.Navigator>
);
