import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SettingsNotice } from "@/common/components/SettingsNotice";
import { formatCount } from "@/common/format";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import type { ScreenProps } from "@/common/routes";
import type { Services } from "@/services/services";

import { CaptureSwitch } from "../components/CaptureSwitch";
import { ClipCard } from "../components/ClipCard";
import { GrantInstructions } from "../components/GrantInstructions";
import { useClipActions } from "../hooks/useClipActions";
import { type ClipHistory, loadClipHistory } from "../services/clipHistory";
import { describeClipCounts } from "../services/clipMessages";
import { useClipboardStyles } from "../styles/useClipboardStyles";

const readHistory = ({ store }: Services): ClipHistory =>
  loadClipHistory(store);

export const ClipboardScreen = ({
  navigation,
}: ScreenProps<"Clipboard">): ReactElement => {
  const styles = useClipboardStyles();
  const contentStyle = useContentStyle();
  const { hasFullAccess } = useKeyboardStatus();
  const [{ clips, records, status }, reloadHistory] =
    useServiceValue(readHistory);
  const actions = useClipActions();

  return (
    <FlatList
      data={hasFullAccess ? clips : []}
      renderItem={({ item }) => <ClipCard clip={item} actions={actions} />}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasFullAccess ? (
            <>
              <SettingsNotice />
              <CaptureSwitch />
              <AppButton
                mode="outlined"
                icon="clipboard-plus-outline"
                label="Save current clipboard"
                onPress={actions.saveCurrentClipboard}
              />
            </>
          ) : (
            <GrantInstructions
              onOpenSetupGuide={() => navigation.navigate("Setup")}
            />
          )}
          <RecordNotice
            status={status}
            subject="clips"
            onRetry={reloadHistory}
          />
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
                onPress={actions.confirmClearAll}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        hasFullAccess && status === "valid" ? (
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
