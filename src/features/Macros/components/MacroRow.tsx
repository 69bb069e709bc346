import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MacroOptionsText } from "@/common/components/MacroOptionsText";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { SwitchIndicator } from "@/common/components/SwitchIndicator";
import { formatOneLine, truncateText } from "@/common/textPreview";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { findTemplateError } from "@/records/macroTemplate";
import type { Macro } from "@/schema/records";

import { setMacroEnabled } from "../services/macroRecords";
import { useMacrosStyles } from "../styles/useMacrosStyles";

const PREVIEW_UNITS = 64;

type MacroRowProps = { macro: Macro };

export const MacroRow = memo(function MacroRow({
  macro,
}: MacroRowProps): ReactElement {
  const { id, trigger, expansion, enabled } = macro;
  const styles = useMacrosStyles();
  const navigation = useNavigation();
  const { store } = useServices();
  const { showSaveFailure } = useOverlays();
  const preview = formatOneLine(truncateText(expansion, PREVIEW_UNITS));

  const toggleEnabled = (): void => {
    const result = setMacroEnabled(store, id, !enabled);
    if (result !== "saved") showSaveFailure(result);
  };

  return (
    <Card hasPadding={false} style={styles.row}>
      <TouchableRipple
        role="button"
        aria-label={`Edit ${trigger}`}
        accessibilityHint={preview}
        style={styles.rowButton}
        onPress={() => navigation.navigate("MacroEditor", { macroId: id })}
      >
        <View style={styles.rowContent}>
          <MonospaceBox isEmphasized text={trigger} style={styles.trigger} />
          <AppText
            variant={enabled ? "body" : "secondary"}
            numberOfLines={1}
            style={styles.expansion}
          >
            <AppText variant="secondary">→ </AppText>
            {preview}
          </AppText>
          <MacroOptionsText macro={macro} />
          {findTemplateError(macro) !== null && (
            <AppText variant="error" style={styles.rowError}>
              Fix a mistake in it to make it expand.
            </AppText>
          )}
        </View>
      </TouchableRipple>
      <TouchableRipple
        role="switch"
        aria-label={`Enable ${trigger}`}
        aria-checked={enabled}
        style={styles.switchTarget}
        onPress={toggleEnabled}
      >
        <SwitchIndicator value={enabled} />
      </TouchableRipple>
    </Card>
  );
});
