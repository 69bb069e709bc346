import type { ReactElement } from "react";

import { AppSnackbar } from "@/common/components/AppSnackbar";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { DoubleTapGuard } from "@/context/DoubleTapGuard";
import { OverlayProvider } from "@/context/OverlayContext";
import { RecordsProvider } from "@/context/RecordsContext";
import { ViewportContext, type ViewportSize } from "@/context/ViewportContext";
import type { Appearance } from "@/schema/drawing";
import type { Services } from "@/services/services";

import { RootStack } from "./RootStack";
import { ThemedRoot } from "./ThemedRoot";

type AppProps = {
  services: Services;
  systemAppearance: Appearance;
  viewportSize: ViewportSize;
};

export const App = ({
  services,
  systemAppearance,
  viewportSize,
}: AppProps): ReactElement => (
  <RecordsProvider services={services}>
    <OverlayProvider>
      <ViewportContext value={viewportSize}>
        <DoubleTapGuard>
          <ThemedRoot systemAppearance={systemAppearance}>
            <RootStack />
            <AppSnackbar />
            <ConfirmDialog />
          </ThemedRoot>
        </DoubleTapGuard>
      </ViewportContext>
    </OverlayProvider>
  </RecordsProvider>
);
