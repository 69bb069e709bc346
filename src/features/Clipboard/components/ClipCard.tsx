import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { formatOneLine, truncateText } from "@/common/textPreview";
import { usePalette } from "@/context/ThemeContext";
import type { Clip } from "@/records/clips";

import type { ClipActions } from "../hooks/useClipActions";
import { formatCopyTime } from "../services/clipMessages";
import { useClipboardStyles } from "../styles/useClipboardStyles";

const PREVIEW_LINES = 4;
const PREVIEW_UNITS = 320;
const SPOKEN_NAME_UNITS = 40;

type ClipCardProps = { clip: Clip; actions: ClipActions };

export const ClipCard = memo(function ClipCard({
  clip,
  actions,
}: ClipCardProps): ReactElement {
  const styles = useClipboardStyles();
  const palette = usePalette();
  const name = formatOneLine(clip.text, SPOKEN_NAME_UNITS);
  return (
    <Card style={[styles.clip, clip.pinned && styles.pinnedClip]}>
      <MonospaceBox
        text={
          clip.text.trim() === ""
            ? name
            : truncateText(clip.text, PREVIEW_UNITS)
        }
        numberOfLines={PREVIEW_LINES}
      />
      <View style={styles.clipFooter}>
        <AppText variant="secondary" style={styles.clipTime}>
          {formatCopyTime(clip.copiedAt)}
        </AppText>
        <IconButton
          icon={clip.pinned ? "pin" : "pin-outline"}
          iconColor={clip.pinned ? palette.primaryText : palette.secondaryText}
          accessibilityLabel={`${clip.pinned ? "Unpin" : "Pin"} ${name}`}
          style={styles.clipButton}
          onPress={() => actions.togglePin(clip)}
        />
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={`Delete ${name}`}
          style={styles.clipButton}
          onPress={() => actions.removeClip(clip)}
        />
        <IconButton
          icon="content-copy"
          size={22}
          iconColor={palette.primaryText}
          accessibilityLabel={`Copy ${name}`}
          style={styles.clipButton}
          onPress={() => actions.copyClip(clip)}
        />
      </View>
    </Card>
  );
});
