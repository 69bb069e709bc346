import { createStaticNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo, useState } from "react";

import { createNavigationTheme } from "@/common/styles/theme";
import { useBlockSecondTap } from "@/context/DoubleTapGuard";
import { useReloadRecords } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { useAppearance } from "@/context/ThemeContext";
import { isFirstLaunch } from "@/features/Setup/services/setupRecord";

import { SCREENS } from "./screens";
import { useForegroundTasks } from "./useForegroundTasks";

const Stack = createNativeStackNavigator({
  screens: SCREENS,
  screenOptions: {
    // A back swipe from anywhere would take over slider drags and key swipes.
    fullScreenGestureEnabled: false,
    headerBackButtonDisplayMode: "minimal",
    // The menu can pop several screens, which `usePreventRemove` cannot stop.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerTitleAlign: "center",
    headerTitleStyle: { fontFamily: "System", fontSize: 22, fontWeight: "700" },
  },
});

type StackType = typeof Stack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends StackType {}
}

const Navigation = createStaticNavigation(Stack);

const FIRST_LAUNCH_STATE = { routes: [{ name: "Setup" }] };

export const RootStack = (): ReactElement => {
  const { store } = useServices();
  const appearance = useAppearance();
  const theme = useMemo(() => createNavigationTheme(appearance), [appearance]);
  const blockSecondTap = useBlockSecondTap();
  const reloadRecords = useReloadRecords();
  const [startsWithSetup] = useState(() => isFirstLaunch(store));
  useForegroundTasks();

  const handleStateChange = (): void => {
    blockSecondTap();
    // The keyboard may have written a record from a field of the last screen.
    reloadRecords();
  };

  return (
    <Navigation
      theme={theme}
      initialState={startsWithSetup ? FIRST_LAUNCH_STATE : undefined}
      onStateChange={handleStateChange}
    />
  );
};
