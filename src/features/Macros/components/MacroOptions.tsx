import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { SwitchRow } from "@/common/components/SwitchRow";
import { MACRO_OPTION_LABELS, type MacroOption } from "@/records/macroRules";

import type { MacroDraft } from "../services/macroRecords";
import { useMacrosStyles } from "../styles/useMacrosStyles";
import { TemplateHelp } from "./TemplateHelp";

const DESCRIPTIONS: Record<MacroOption, string> = {
  immediate: "On the trigger's last character, with no space after it.",
  propagateCase: "Btw gives “By the way”, and BTW gives “BY THE WAY”.",
  variables:
    "Dates, the clipboard and several cursor marks. New lines keep your indentation.",
};

type MacroOptionsProps = {
  draft: MacroDraft;
  /** Shown below the switch that can resolve it. */
  warning: string | null;
  onChange: (name: MacroOption | "enabled", value: boolean) => void;
};

export const MacroOptions = ({
  draft,
  warning,
  onChange,
}: MacroOptionsProps): ReactElement => {
  const styles = useMacrosStyles();
  const renderSwitch = (option: MacroOption): ReactElement => (
    <SwitchRow
      label={MACRO_OPTION_LABELS[option]}
      description={DESCRIPTIONS[option]}
      value={draft[option]}
      onValueChange={(value) => onChange(option, value)}
    />
  );
  const notice = warning !== null && (
    <View style={styles.optionWarning}>
      <Notice message={warning} />
    </View>
  );
  return (
    <>
      <Card hasPadding={false}>
        {renderSwitch("immediate")}
        {draft.immediate && notice}
        {renderSwitch("propagateCase")}
        {!draft.immediate && draft.propagateCase && notice}
        {renderSwitch("variables")}
        <SwitchRow
          label="Enabled"
          value={draft.enabled}
          onValueChange={(value) => onChange("enabled", value)}
        />
      </Card>
      {draft.variables && <TemplateHelp />}
    </>
  );
};
