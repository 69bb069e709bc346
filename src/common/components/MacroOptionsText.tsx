import type { ReactElement } from "react";

import { formatMacroOptions } from "@/records/macroRules";
import type { Macro } from "@/schema/records";

import { createStyleHook } from "../styles/createStyleHook";
import { AppText } from "./AppText";

const useStyles = createStyleHook((palette) => ({
  text: { color: palette.primaryText, fontSize: 12, width: "100%" },
}));

type MacroOptionsTextProps = { macro: Macro };

/** Names the options that are on. Renders nothing if none is. */
export const MacroOptionsText = ({
  macro,
}: MacroOptionsTextProps): ReactElement | null => {
  const styles = useStyles();
  const text = formatMacroOptions(macro);
  return text === "" ? null : <AppText style={styles.text}>{text}</AppText>;
};
