import type { ReactElement } from "react";

import { AppSnackbar } from "@/common/components/AppSnackbar";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { OverlayProvider } from "@/context/OverlayContext";
import { ServicesContext } from "@/context/ServicesContext";
import { SettingsProvider } from "@/context/SettingsContext";
import type { Appearance } from "@/keyboard/blueprint/palette";
import type { Services } from "@/services/services";

import { RootStack } from "./RootStack";
import { ThemedRoot } from "./ThemedRoot";

type AppProps = {
  services: Services;
  systemAppearance: Appearance;
};

export const App = ({ services, systemAppearance }: AppProps): ReactElement => (
  <ServicesContext value={services}>
    <OverlayProvider>
      <SettingsProvider>
        <ThemedRoot systemAppearance={systemAppearance}>
          <RootStack />
          <AppSnackbar />
          <ConfirmDialog />
        </ThemedRoot>
      </SettingsProvider>
    </OverlayProvider>
  </ServicesContext>
);
