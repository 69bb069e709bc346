import type { ReactElement } from "react";

import { useLanguageSelection } from "@/common/hooks/useLanguageSelection";

import { CalibrationSession } from "../components/CalibrationSession";

export const CalibrationScreen = (): ReactElement => {
  const selection = useLanguageSelection();
  return (
    <CalibrationSession
      key={selection.selectedLanguage.id}
      selection={selection}
    />
  );
};
