import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppIconButton } from "@/common/components/AppIconButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { useRecord } from "@/context/RecordsContext";
import { usePalette } from "@/context/ThemeContext";
import { COMMON_KEY_IDS } from "@/keyboard/config/languages/characters";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { getCharacterName } from "@/keyboard/engine/layout/variants";
import type { KeyRemap } from "@/schema/records";

import { useDeleteRemap } from "../hooks/useDeleteRemap";
import { useRemapStyles } from "../styles/useRemapStyles";

type RemapRowProps = {
  remap: KeyRemap;
  /** False if the settings and languages omit the key, so the remap has no effect. */
  isKeyVisible: boolean;
  onPress: () => void;
};

export const RemapRow = ({
  remap,
  isKeyVisible,
  onPress,
}: RemapRowProps): ReactElement => {
  const styles = useRemapStyles();
  const palette = usePalette();
  const deleteRemap = useDeleteRemap();
  const { rowMode, wideSpacebar } = useRecord("settings").settings;
  const rowsText = `${rowMode} rows${wideSpacebar ? " and the wide spacebar" : ""}`;
  const keyName = `${getCharacterName(remap.keyId)} on ${LAYOUT_NAMES[remap.layout]}`;
  return (
    <Card hasPadding={false}>
      <View style={styles.row}>
        <TouchableRipple
          role="button"
          aria-label={`${keyName} types ${getCharacterName(remap.primary)}`}
          style={styles.rowButton}
          onPress={onPress}
        >
          <View style={styles.rowContent}>
            <MonospaceBox text={remap.keyId} />
            <AppIcon
              name="arrow-right"
              size={18}
              color={palette.secondaryText}
            />
            <MonospaceBox text={remap.primary} isEmphasized />
            {remap.longPress.length > 0 && (
              <AppText variant="secondary" style={styles.rowDetail}>
                Hold: {remap.longPress.join(" ")}
              </AppText>
            )}
          </View>
        </TouchableRipple>
        <AppIconButton
          icon="trash-can-outline"
          accessibilityLabel={`Delete remap of ${keyName}`}
          onPress={() => deleteRemap(remap)}
        />
      </View>
      {!isKeyVisible && (
        <AppText style={styles.rowWarning}>
          {COMMON_KEY_IDS.includes(remap.keyId)
            ? `Not in use: with ${rowsText}, this layout has no such key.`
            : "Not in use: none of your languages has this key."}
        </AppText>
      )}
    </Card>
  );
};
