import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { ROUTE_TITLES, type RouteParams } from "@/common/routes";
import { HomeScreen } from "@/features/Home/screens/HomeScreen";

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
  </Stack.Navigator>
);
