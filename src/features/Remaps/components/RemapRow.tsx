import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton, TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { usePalette } from "@/context/ThemeContext";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import type { KeyRemap } from "@/records/remaps";

import { getSpokenName } from "../services/keyDescriptions";
import { useRemapStyles } from "../styles/useRemapStyles";

type RemapRowProps = {
  remap: KeyRemap;
  /** True for the first remap of a layout. */
  hasHeading: boolean;
  onEdit: (remap: KeyRemap) => void;
  onDelete: (remap: KeyRemap) => void;
};

export const RemapRow = memo(function RemapRow({
  remap,
  hasHeading,
  onEdit,
  onDelete,
}: RemapRowProps): ReactElement {
  const styles = useRemapStyles();
  const palette = usePalette();
  const layoutName = LAYOUT_NAMES[remap.layout];
  const keyName = `${getSpokenName(remap.keyId)} on ${layoutName}`;
  return (
    <View style={styles.listItem}>
      {hasHeading && (
        <AppText variant="heading" role="heading" style={styles.listHeading}>
          {layoutName} layout
        </AppText>
      )}
      <Card hasPadding={false} style={styles.row}>
        <TouchableRipple
          role="button"
          aria-label={`${keyName} types ${getSpokenName(remap.primary)}`}
          style={styles.rowButton}
          onPress={() => onEdit(remap)}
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
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={`Delete remap of ${keyName}`}
          style={styles.deleteButton}
          onPress={() => onDelete(remap)}
        />
      </Card>
    </View>
  );
});
