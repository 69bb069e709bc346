import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { App } from "@/app/App";
import { deviceServices } from "@/services/device/deviceServices";

const DeviceApp = (): ReactElement =>
  createElement(App, {
    services: deviceServices,
    systemAppearance: useColorScheme() === "dark" ? "dark" : "light",
    viewportSize: useWindowDimensions(),
  });

registerRootComponent(DeviceApp);
