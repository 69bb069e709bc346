import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface ViewportSize {
  width: number;
  height: number;
}

export const ViewportContext = createContext<ViewportSize | null>(null);

/** The size of the app's window. The system keyboard does not affect it. */
export const useViewport = (): ViewportSize =>
  useRequiredContext(ViewportContext, "ViewportContext");
