import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatNumber } from "../format";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { SPACING } from "../styles/theme";
import { AppText } from "./AppText";

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    gap: SPACING,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
  message: { flex: 1 },
});

export type FieldFooterProps = {
  /** Shown while there is no error. */
  hint?: string;
  error?: string | null;
  counter?: { count: number; limit: number };
};

export const FieldFooter = ({
  hint,
  error,
  counter,
}: FieldFooterProps): ReactElement | null => {
  useAnnouncement(error);
  if (!error && !hint && !counter) return null;
  return (
    <View style={styles.footer}>
      <AppText
        variant={error ? "error" : "secondary"}
        role={error ? "alert" : undefined}
        accessibilityLiveRegion="polite"
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
      {counter && (
        <AppText
          variant={counter.count > counter.limit ? "error" : "secondary"}
        >
          {formatNumber(counter.count)} / {formatNumber(counter.limit)}
        </AppText>
      )}
    </View>
  );
};
