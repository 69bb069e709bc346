import type { ReactElement } from "react";

import { HeaderAddButton } from "@/common/components/HeaderAddButton";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import { LIMITS } from "@/schema/limits";

import { MACRO_LIMIT_MESSAGE } from "../services/macroRecords";

type AddMacroButtonProps = { onAdd: () => void };

/** At the limit, explains it instead of calling `onAdd`. */
export const AddMacroButton = ({
  onAdd,
}: AddMacroButtonProps): ReactElement => {
  const { showSnackbar } = useOverlays();
  const isAtLimit = useRecord("macros").items.length >= LIMITS.macroCount;
  const showLimitMessage = (): void => showSnackbar(MACRO_LIMIT_MESSAGE);
  return (
    <HeaderAddButton
      accessibilityLabel="Add macro"
      onPress={isAtLimit ? showLimitMessage : onAdd}
    />
  );
};
