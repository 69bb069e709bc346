import type { ReactElement } from "react";

import { AppIconButton } from "@/common/components/AppIconButton";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import { usePalette } from "@/context/ThemeContext";
import { LIMITS } from "@/schema/limits";

import { MACRO_LIMIT_MESSAGE } from "../services/macroRecords";
import { useMacrosStyles } from "../styles/useMacrosStyles";

type AddMacroButtonProps = { onAdd: () => void };

/** At the limit, explains it instead of calling `onAdd`. */
export const AddMacroButton = ({
  onAdd,
}: AddMacroButtonProps): ReactElement => {
  const styles = useMacrosStyles();
  const palette = usePalette();
  const { showSnackbar } = useOverlays();
  const isAtLimit = useRecord("macros").items.length >= LIMITS.macroCount;
  const explainLimit = (): void => showSnackbar(MACRO_LIMIT_MESSAGE);
  return (
    <AppIconButton
      icon="plus"
      accessibilityLabel="Add macro"
      containerColor={palette.primary}
      iconColor={palette.onPrimary}
      style={styles.addButton}
      onPress={isAtLimit ? explainLimit : onAdd}
    />
  );
};
