import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIconButton } from "@/common/components/AppIconButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { usePalette } from "@/context/ThemeContext";
import { copyText } from "@/records/clipboardState";
import { removeClip } from "@/records/clipEdits";
import type { Clip } from "@/schema/records";

import { restoreClip, setClipPinned } from "../services/clipHistory";
import {
  CLIP_MESSAGES,
  formatClipName,
  formatClipPreview,
  formatCopyTime,
} from "../services/clipMessages";
import { useClipboardStyles } from "../styles/useClipboardStyles";

type ClipCardProps = { clip: Clip };

export const ClipCard = ({ clip }: ClipCardProps): ReactElement => {
  const styles = useClipboardStyles();
  const palette = usePalette();
  const services = useServices();
  const { offerUndo, showSaveFailure, showSnackbar } = useOverlays();
  const name = formatClipName(clip);

  const handlePin = (): void => {
    const result = setClipPinned(services.store, clip.id, !clip.pinned);
    if (result !== "saved") showSnackbar(CLIP_MESSAGES[result]);
    else showSnackbar(clip.pinned ? "Moved to Recent." : "Moved to Pinned.");
  };

  const handleDelete = (): void => {
    if (!removeClip(services.store, clip.id)) return showSaveFailure("failed");
    offerUndo(CLIP_MESSAGES.deleted, () => restoreClip(services.store, clip));
  };

  const handleCopy = async (): Promise<void> => {
    const isCopied = await copyText(services, clip.text);
    showSnackbar(isCopied ? "Copied." : "Couldn't copy. Try again.");
  };

  return (
    <Card style={[styles.clip, clip.pinned && styles.pinnedClip]}>
      <MonospaceBox text={formatClipPreview(clip)} />
      <View style={styles.clipFooter}>
        <AppText variant="secondary" style={styles.clipTime}>
          {formatCopyTime(clip.copiedAt)}
        </AppText>
        <AppIconButton
          icon={clip.pinned ? "pin" : "pin-outline"}
          iconColor={clip.pinned ? palette.primaryText : palette.secondaryText}
          accessibilityLabel={`${clip.pinned ? "Unpin" : "Pin"} ${name}`}
          onPress={handlePin}
        />
        <AppIconButton
          icon="trash-can-outline"
          accessibilityLabel={`Delete ${name}`}
          onPress={handleDelete}
        />
        <AppIconButton
          icon="content-copy"
          size={22}
          iconColor={palette.primaryText}
          accessibilityLabel={`Copy ${name}`}
          onPress={handleCopy}
        />
      </View>
    </Card>
  );
};
