import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { ListScreen } from "@/common/components/ListScreen";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SettingsNotice } from "@/common/components/SettingsNotice";
import { formatCount } from "@/common/format";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";

import { CaptureSwitch } from "../components/CaptureSwitch";
import { ClipCard } from "../components/ClipCard";
import { ExpiryPicker } from "../components/ExpiryPicker";
import { GrantInstructions } from "../components/GrantInstructions";
import { useClipExpiry } from "../hooks/useClipExpiry";
import { saveClipboard } from "../services/clipboardCapture";
import { clearClipHistory, loadClipHistory } from "../services/clipHistory";
import {
  CLIP_MESSAGES,
  describeClearAll,
  describeClipCounts,
} from "../services/clipMessages";
import { useClipboardStyles } from "../styles/useClipboardStyles";

export const ClipboardScreen = (): ReactElement => {
  const styles = useClipboardStyles();
  const services = useServices();
  const { showConfirmation, showSaveFailure, showSnackbar } = useOverlays();
  const { hasFullAccess } = useKeyboardStatus();
  useClipExpiry();
  // `keys` is a new array after every change to a clip.
  const { keys } = useRecord("clips");
  const history = useMemo(
    () => loadClipHistory(services.store, keys),
    [keys, services.store],
  );
  const { clips, records, status } = history;
  const sortedClips = [
    ...clips.filter((clip) => clip.pinned),
    ...clips.filter((clip) => !clip.pinned),
  ];

  const handleSave = async (): Promise<void> =>
    showSnackbar(CLIP_MESSAGES[await saveClipboard(services)]);

  const handleClear = (): void => {
    // Either message replaces a pending Undo, which would restore a clip.
    const isCleared = clearClipHistory(services.store, history);
    if (isCleared) showSnackbar("History cleared.");
    else showSaveFailure("failed");
  };

  const confirmClear = (): void =>
    showConfirmation({
      title: "Clear clipboard history?",
      message: describeClearAll(clips, hasFullAccess),
      confirmLabel: "Clear",
      onConfirm: handleClear,
    });

  return (
    <ListScreen
      items={hasFullAccess ? sortedClips : []}
      renderItem={(clip) => <ClipCard clip={clip} />}
      getHeading={(clip) => (clip.pinned ? "Pinned" : "Recent")}
      header={
        <>
          {hasFullAccess ? (
            <>
              <SettingsNotice />
              <CaptureSwitch />
              <ExpiryPicker />
              <AppButton
                mode="outlined"
                icon="clipboard-plus-outline"
                label="Save current clipboard"
                onPress={handleSave}
              />
            </>
          ) : (
            <GrantInstructions />
          )}
          <RecordNotice status={status} subject="clips" />
          {records.some((record) => record.status !== "newer") && (
            <View style={styles.summary}>
              <AppText variant="secondary" style={styles.summaryText}>
                {hasFullAccess
                  ? describeClipCounts(clips)
                  : `${formatCount(clips.length, "clip")} still on this phone`}
              </AppText>
              <AppButton
                isDestructive
                mode="text"
                label="Clear all"
                onPress={confirmClear}
              />
            </View>
          )}
        </>
      }
      footer={
        hasFullAccess && status === "valid" && clips.length === 0 ? (
          <EmptyState
            icon="clipboard-text-clock-outline"
            message="Nothing copied yet."
          >
            <AppText variant="secondary" style={styles.centeredText}>
              Select text in any app and tap Copy on the keyboard.
            </AppText>
          </EmptyState>
        ) : null
      }
    />
  );
};
