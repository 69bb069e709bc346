import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from "react";

/** The transition starts at once, and the content follows in a background render. */
export const DeferredScreen = ({ children }: PropsWithChildren): ReactNode =>
  useDeferredValue(true, false) ? children : null;
