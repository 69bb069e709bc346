import { type ReactElement, useDeferredValue } from "react";

import type { ScreenProps } from "@/common/routes";

import { MacroList } from "../components/MacroList";

export const MacrosScreen = ({
  navigation,
}: ScreenProps<"Macros">): ReactElement | null => {
  // The transition starts at once, and the list follows in a background render.
  const hasList = useDeferredValue(true, false);
  return hasList ? <MacroList navigation={navigation} /> : null;
};
