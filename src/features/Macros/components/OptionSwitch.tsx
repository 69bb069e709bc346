import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/common/components/Notice";
import { SwitchRow } from "@/common/components/SwitchRow";
import { MACRO_OPTION_LABELS, type MacroOption } from "@/records/macroRules";

import { useTriggerWarning } from "../hooks/useTriggerWarning";
import type { MacroDraft } from "../services/macroRecords";
import { useMacrosStyles } from "../styles/useMacrosStyles";

const DESCRIPTIONS: Record<MacroOption, string> = {
  immediate: "On the trigger's last character, with no space after it.",
  propagateCase: "Btw gives “By the way”, and BTW gives “BY THE WAY”.",
  variables:
    "Dates, the clipboard and several cursor marks. New lines keep your indentation.",
};

type OptionSwitchProps = {
  option: MacroOption;
  draft: MacroDraft;
  /** Undefined for a new macro. */
  macroId?: string;
  /** The draft's trigger warning. It is repeated here if `option` causes it. */
  warning: string | null;
  onValueChange: (value: boolean) => void;
};

export const OptionSwitch = ({
  option,
  draft,
  macroId,
  warning,
  onValueChange,
}: OptionSwitchProps): ReactElement => {
  const styles = useMacrosStyles();
  const warningWhenOff = useTriggerWarning(
    { ...draft, [option]: false },
    macroId,
  );
  return (
    <>
      <SwitchRow
        label={MACRO_OPTION_LABELS[option]}
        description={DESCRIPTIONS[option]}
        value={draft[option]}
        onValueChange={onValueChange}
      />
      {warning !== null && warning !== warningWhenOff && (
        <View style={styles.optionWarning}>
          <Notice message={warning} />
        </View>
      )}
    </>
  );
};
