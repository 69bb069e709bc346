import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { formatCount } from "@/common/format";
import { isContentKnown } from "@/common/storedRecords";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { dismissPracticeOffer, EXERCISE_IDS } from "@/records/practice";

import { useHomeStyles } from "../styles/useHomeStyles";

/** Renders until the user has done all exercises or declined. */
export const PracticeOffer = (): ReactElement | null => {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const { store } = useServices();
  const { showSaveFailure } = useOverlays();
  const { record, completedIds, isOfferDismissed } = useRecord("practice");
  const isStarted = completedIds.length > 0;
  const remainingCount = EXERCISE_IDS.length - completedIds.length;
  if (isOfferDismissed || remainingCount === 0 || !isContentKnown(record))
    return null;

  const handleDismiss = (): void => {
    const result = dismissPracticeOffer(store);
    if (result !== "saved") showSaveFailure(result);
  };

  return (
    <Card>
      <View style={styles.offerHeader}>
        <AppIcon name="gesture-swipe-down" size={32} />
        <View style={styles.offerText}>
          <AppText variant="heading" role="heading">
            Learn the gestures
          </AppText>
          <AppText variant="secondary">
            {isStarted
              ? `${formatCount(remainingCount, "exercise")} to go.`
              : "It takes under three minutes."}
          </AppText>
        </View>
      </View>
      <View style={styles.offerActions}>
        <AppButton mode="text" label="Not now" onPress={handleDismiss} />
        <AppButton
          label={isStarted ? "Continue" : "Start practice"}
          onPress={() => navigation.navigate("Practice")}
        />
      </View>
    </Card>
  );
};
