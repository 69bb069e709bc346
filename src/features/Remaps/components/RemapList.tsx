import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Divider, IconButton, TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { usePalette } from "@/context/ThemeContext";
import { LAYOUT_NAMES } from "@/keyboard/blueprint/strings";
import type { KeyRemap } from "@/records/remaps";
import type { Layout } from "@/records/settings";

import { getSpokenName } from "../services/keyDescriptions";
import { useRemapStyles } from "../styles/useRemapStyles";

type RemapListProps = {
  layout: Layout;
  remaps: KeyRemap[];
  onEdit: (remap: KeyRemap) => void;
  onDelete: (remap: KeyRemap) => void;
};

/** Lists those of `remaps` that belong to `layout`, sorted by key. */
export const RemapList = ({
  layout,
  remaps,
  onEdit,
  onDelete,
}: RemapListProps): ReactElement | null => {
  const styles = useRemapStyles();
  const palette = usePalette();
  const layoutRemaps = remaps
    .filter((remap) => remap.layout === layout)
    .sort((first, second) => (first.keyId < second.keyId ? -1 : 1));
  if (layoutRemaps.length === 0) return null;

  const renderRow = (remap: KeyRemap): ReactElement => {
    const keyName = `${getSpokenName(remap.keyId)} on ${LAYOUT_NAMES[layout]}`;
    return (
      <View style={styles.row}>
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
      </View>
    );
  };

  return (
    <View style={styles.list}>
      <AppText variant="heading" role="heading" style={styles.caption}>
        {LAYOUT_NAMES[layout]} layout
      </AppText>
      <Card hasPadding={false}>
        {layoutRemaps.map((remap, index) => (
          <Fragment key={remap.id}>
            {index > 0 && <Divider />}
            {renderRow(remap)}
          </Fragment>
        ))}
      </Card>
    </View>
  );
};
