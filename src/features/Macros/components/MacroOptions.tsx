import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { SwitchRow } from "@/common/components/SwitchRow";
import { MACRO_OPTION_LABELS, type MacroOption } from "@/records/macroRules";

import type { DraftStore } from "../services/draftStore";
import { useMacrosStyles } from "../styles/useMacrosStyles";
import { TemplateHelp } from "./TemplateHelp";

const DESCRIPTIONS: Record<MacroOption, string> = {
  immediate: "On the trigger's last character, with no space after it.",
  propagateCase: "Btw gives “By the way”, and BTW gives “BY THE WAY”.",
  variables:
    "Dates, the clipboard and several cursor marks. New lines keep your indentation.",
};

type MacroOptionsProps = {
  draftStore: DraftStore;
  /** Shown below the switch that can resolve it. */
  warning: string | null;
};

export const MacroOptions = ({
  draftStore,
  warning,
}: MacroOptionsProps): ReactElement => {
  const styles = useMacrosStyles();
  const { setFlag } = draftStore.getState();
  const flags = useStore(
    draftStore,
    useShallow(
      ({ draft: { enabled, immediate, propagateCase, variables } }) => ({
        enabled,
        immediate,
        propagateCase,
        variables,
      }),
    ),
  );
  const renderSwitch = (option: MacroOption): ReactElement => (
    <SwitchRow
      label={MACRO_OPTION_LABELS[option]}
      description={DESCRIPTIONS[option]}
      value={flags[option]}
      onValueChange={(value) => setFlag(option, value)}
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
        {flags.immediate && notice}
        {renderSwitch("propagateCase")}
        {!flags.immediate && flags.propagateCase && notice}
        {renderSwitch("variables")}
        <SwitchRow
          label="Enabled"
          value={flags.enabled}
          onValueChange={(value) => setFlag("enabled", value)}
        />
      </Card>
      {flags.variables && <TemplateHelp />}
    </>
  );
};
