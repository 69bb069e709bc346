import type { ReactElement } from "react";

import type { ScreenProps } from "@/common/routes";

import { MacroList } from "../components/MacroList";

export const MacrosScreen = ({
  navigation,
}: ScreenProps<"Macros">): ReactElement => (
  <MacroList navigation={navigation} />
);
