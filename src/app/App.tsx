import type { ReactElement } from "react";

import { AppSnackbar } from "@/common/components/AppSnackbar";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { DoubleTapGuard } from "@/context/DoubleTapGuard";
import { OverlayProvider } from "@/context/OverlayContext";
import { RecordsProvider } from "@/context/RecordsContext";
import { ViewportProvider } from "@/context/ViewportContext";
import type { Appearance } from "@/schema/drawing";
import type { Services } from "@/services/services";

import { RootStack } from "./RootStack";
import { ThemedRoot } from "./ThemedRoot";

type AppProps = {
  services: Services;
  systemAppearance: Appearance;
};

export const App = ({ services, systemAppearance }: AppProps): ReactElement => (
  <RecordsProvider services={services}>
    <OverlayProvider>
      <ViewportProvider>
        <DoubleTapGuard>
          <ThemedRoot systemAppearance={systemAppearance}>
            <RootStack />
            <AppSnackbar />
            <ConfirmDialog />
          </ThemedRoot>
        </DoubleTapGuard>
      </ViewportProvider>
    </OverlayProvider>
  </RecordsProvider>
);
