import type { ReactElement } from "react";

import { AppSnackbar } from "@/common/components/AppSnackbar";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { OverlayProvider } from "@/context/OverlayContext";
import { ServicesContext } from "@/context/ServicesContext";
import { SettingsProvider } from "@/context/SettingsContext";
import { ViewportProvider } from "@/context/ViewportContext";
import { useClipboardCapture } from "@/features/Clipboard/hooks/useClipboardCapture";
import type { Appearance } from "@/keyboard/config/palette";
import type { Services } from "@/services/services";

import { RootStack } from "./RootStack";
import { ThemedRoot } from "./ThemedRoot";
import { useListRepair } from "./useListRepair";

/** Precedes the screens in the tree, so that its effects run before theirs. */
const ForegroundTasks = (): null => {
  useListRepair();
  useClipboardCapture();
  return null;
};

type AppProps = {
  services: Services;
  systemAppearance: Appearance;
};

export const App = ({ services, systemAppearance }: AppProps): ReactElement => (
  <ServicesContext value={services}>
    <ForegroundTasks />
    <OverlayProvider>
      <SettingsProvider>
        <ViewportProvider>
          <ThemedRoot systemAppearance={systemAppearance}>
            <RootStack />
            <AppSnackbar />
            <ConfirmDialog />
          </ThemedRoot>
        </ViewportProvider>
      </SettingsProvider>
    </OverlayProvider>
  </ServicesContext>
);
